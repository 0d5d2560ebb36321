import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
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
  const [wasPremiumOnOpen] = useState(isPremium);

  function leavePaywall() {
    if (route.params) navigation.replace(route.params.feature);
    else navigation.goBack();
  }

  const handleUnlock = useEffectEvent(() => {
    showToast({ message: t('premium.unlocked') });
    leavePaywall();
  });

  // A purchase, a restore and the approval of a pending payment all end here.
  useEffect(() => {
    if (isPremium && !wasPremiumOnOpen && isFocused) handleUnlock();
  }, [isPremium, wasPremiumOnOpen, isFocused]);

  if (!isPremium || !entitlement) return <PremiumOffer />;
  return (
    <PaywallFrame footer={<Button label={t('premium.continue')} onPress={leavePaywall} />}>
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
