import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../context/LocalizerContext';
import { useAppState } from '../../context/StoreContext';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routes';
import { CurrentPlanCard } from './paywall/CurrentPlanCard';
import { PaywallFrame } from './paywall/PaywallFrame';
import { PremiumOffer } from './paywall/PremiumOffer';
import { PREMIUM_FEATURES } from './premiumFeatures';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useLocalizer();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const entitlement = useAppState(({ deviceData }) => deviceData.entitlement);
  const tappedFeature = route.params?.feature;

  // A purchase, a restore and the approval of a pending payment all continue here.
  useEffect(() => {
    if (!isPremium || !isFocused || !tappedFeature) return;
    showToast({ message: t('premium.unlocked') });
    navigation.replace(tappedFeature);
  }, [isPremium, isFocused, tappedFeature, navigation, showToast, t]);

  if (!isPremium || !entitlement) return <PremiumOffer />;
  return (
    <PaywallFrame footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <CurrentPlanCard entitlement={entitlement} />
      <RowGroup>
        {PREMIUM_FEATURES.map(({ route: feature, ...iconProps }) => (
          <ListRow
            key={feature}
            {...iconProps}
            title={t(`insights.titles.${feature}`)}
            subtitle={t(`insights.descriptions.${feature}`)}
            onPress={() => navigation.replace(feature)}
          />
        ))}
      </RowGroup>
    </PaywallFrame>
  );
}
