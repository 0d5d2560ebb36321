import { useCallback, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns the time of the mount or of the app's latest return to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useForegroundEffect(useCallback(() => setNow(clock.getNow()), [clock]));
  return now;
}
