import { useCallback, useEffect, useState } from 'react';
import { useLocalizer } from '../context/LocalizerContext';
import { useServices } from '../context/ServicesContext';
import type { PermissionStatus } from '../services/permission';
import { useForegroundEffect } from './useForegroundEffect';
import { useToast } from './useToast';

/**
 * Calls `callback` on mount, when it changes and whenever the permission may have changed: after the
 * app's prompt, and on returning to the foreground from the system settings.
 */
export function useNotificationPermissionEffect(callback: () => unknown): void {
  const { notifier } = useServices();
  useForegroundEffect(callback);
  useEffect(() => notifier.addPermissionListener(callback), [notifier, callback]);
}

/** Returns `null` while the device has not reported the permission. */
export function useNotificationPermission(): PermissionStatus | null {
  const { notifier } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useNotificationPermissionEffect(
    useCallback(() => notifier.permission().then(setStatus, () => setStatus(null)), [notifier]),
  );
  return status;
}

/** Returns a function that shows the system prompt, unless the user has already decided. */
export function useRequestNotificationPermission(): () => Promise<void> {
  const { t } = useLocalizer();
  const { notifier } = useServices();
  const showToast = useToast();

  return async () => {
    try {
      if ((await notifier.permission()) === 'undetermined') await notifier.requestPermission();
    } catch {
      showToast({ tone: 'error', message: t('payments.permission.requestFailed') });
    }
  };
}
