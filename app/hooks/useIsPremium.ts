import { useServices } from '../context/ServicesContext';
import { useAppState } from '../context/StoreContext';
import { isEntitlementValid } from '../domain/premium/entitlement';

/** `useEntitlementSync` updates the stored entitlement at its expiry, which re-renders the caller. */
export function useIsPremium(): boolean {
  const { clock } = useServices();
  return useAppState(({ deviceData }) =>
    isEntitlementValid(deviceData.entitlement, clock.getNow()),
  );
}
