import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useUserData } from '../context/StoreContext';
import { isPaydaySummaryId } from '../services/notifier/notificationRequests';

/** Opens the screen of a tapped notification. Mount it once, inside the ready `NavigationContainer`. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const isOnboarded = useUserData((userData) => userData.createdAt !== null);

  useEffect(
    () =>
      notifier.addResponseListener((id) => {
        // Neither route exists during onboarding.
        if (isOnboarded)
          navigation.navigate(isPaydaySummaryId(id) ? 'PayPeriodSummary' : 'Payments');
      }),
    [notifier, navigation, isOnboarded],
  );
}
