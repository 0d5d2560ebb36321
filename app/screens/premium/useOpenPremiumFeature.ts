import { useNavigation } from '@react-navigation/native';
import { useIsPremium } from '../../hooks/useIsPremium';
import type { PremiumRouteName } from '../../routes';

/** Returns a function that opens `feature`, by way of the paywall for a free user. */
export function useOpenPremiumFeature(): (feature: PremiumRouteName) => void {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return (feature) =>
    isPremium ? navigation.navigate(feature) : navigation.navigate('Paywall', { feature });
}
