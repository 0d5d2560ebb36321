import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { PayPeriodSnapshots } from '../../domain/salary/payPeriod';
import type { IsoDate } from '../../utils/isoDate';

export interface PayPeriodRates {
  isLoading: boolean;
  /** `null` while loading and after a failure. */
  snapshots: PayPeriodSnapshots | null;
  retry(): void;
}

/** Fetches the rates of both paydays. They are not stored. */
export function usePayPeriodRates(startDate: IsoDate, endDate: IsoDate): PayPeriodRates {
  const { rateSource } = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const request = useMemo(
    () => ({ startDate, endDate, attemptIndex }),
    [startDate, endDate, attemptIndex],
  );
  const [response, setResponse] = useState<{
    request: typeof request;
    snapshots: PayPeriodSnapshots | null;
  }>();

  useEffect(() => {
    let isCurrent = true;
    void Promise.all([
      rateSource.fetchRates(request.startDate),
      rateSource.fetchRates(request.endDate),
    ])
      .then(([start, end]) => ({ start, end }))
      .catch(() => null)
      .then((snapshots) => isCurrent && setResponse({ request, snapshots }));
    return () => {
      isCurrent = false;
    };
  }, [rateSource, request]);

  const isLoading = response?.request !== request;
  return {
    isLoading,
    snapshots: isLoading ? null : response.snapshots,
    retry: () => setAttemptIndex(attemptIndex + 1),
  };
}
