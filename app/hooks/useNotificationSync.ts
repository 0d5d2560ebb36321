import { useCallback, useMemo, useReducer } from 'react';
import { useLocalizer } from '../context/LocalizerContext';
import { useServices } from '../context/ServicesContext';
import { useUserData } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import { planNotifications } from '../domain/payments/notificationPlan';
import { createNotificationReconciler } from '../services/notifier/notificationReconciler';
import { createNotificationRequest } from '../services/notifier/notificationRequests';
import { useIsPremium } from './useIsPremium';
import { useNotificationPermissionEffect } from './useNotificationPermission';
import { useToast } from './useToast';

/** Keeps the device's pending notifications in step with the stored data. Mount it once. */
export function useNotificationSync(): void {
  const localizer = useLocalizer();
  const { notifier, clock } = useServices();
  const showToast = useToast();
  const today = useToday();
  const reminders = useUserData((userData) => userData.paymentReminders);
  const paydayRule = useUserData((userData) => userData.profile.paydayRule);
  const summaryPaydayRule = useIsPremium() ? paydayRule : null;
  const reconcileNotifications = useMemo(() => createNotificationReconciler(notifier), [notifier]);
  // A retry runs the effect again, so that it uses the current data and not that of the failed call.
  const [retryCount, requestRetry] = useReducer((count: number) => count + 1, 0);

  const syncNotifications = useCallback(async () => {
    const plan = planNotifications({ reminders, summaryPaydayRule, now: clock.getNow() });
    try {
      await reconcileNotifications(
        plan.map((notification) => createNotificationRequest(notification, localizer)),
      );
    } catch {
      showToast({
        tone: 'error',
        message: localizer.t('payments.notification.syncFailed'),
        action: { label: localizer.t('common.retry'), onPress: requestRetry },
      });
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `today` and `retryCount` only trigger a rebuild.
  }, [
    reminders,
    summaryPaydayRule,
    localizer,
    clock,
    reconcileNotifications,
    showToast,
    today,
    retryCount,
  ]);

  useNotificationPermissionEffect(syncNotifications);
}
