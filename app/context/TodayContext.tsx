import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { addDays, type IsoDate, toIstanbulDate, toIstanbulInstant } from '../utils/isoDate';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [TodayContext, useToday] = createRequiredContext<IsoDate>('TodayContext');
export { useToday };

/** Provides the date in Istanbul, updated at midnight and when the app returns to the foreground. */
export function TodayProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toIstanbulDate(clock.getNow()));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshToday() {
      const now = clock.getNow();
      const date = toIstanbulDate(now);
      setToday(date);
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        refreshToday,
        toIstanbulInstant(addDays(date, 1), 0).getTime() - now.getTime(),
      );
    }

    refreshToday();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshToday();
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
