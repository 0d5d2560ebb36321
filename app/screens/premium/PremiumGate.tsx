import { useNavigation, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useAppState } from '../../context/StoreContext';
import { useIsPremium } from '../../hooks/useIsPremium';
import type { PremiumRouteName, ScreenProps } from '../../routes';

type FeatureScreenProps = ScreenProps<PremiumRouteName>;

function LockedFeature() {
  const { t } = useLocalizer();
  const navigation = useNavigation<FeatureScreenProps['navigation']>();
  const feature = useRoute<FeatureScreenProps['route']>().name;
  const isExpired = useAppState(({ deviceData }) => deviceData.entitlement !== null);
  return (
    <Screen header={<ScreenHeader title={t(`insights.titles.${feature}`)} />}>
      <EmptyState
        icon="lock-closed-outline"
        accent="violet"
        title={t(isExpired ? 'premium.locked.expiredTitle' : 'premium.locked.title')}
        message={t(
          isExpired ? 'premium.locked.expiredMessage' : `insights.descriptions.${feature}`,
        )}
      >
        <Button
          label={t('premium.seePlans')}
          onPress={() => navigation.replace('Paywall', { feature })}
        />
      </EmptyState>
      <Footnote>{t('premium.alwaysFree')}</Footnote>
    </Screen>
  );
}

/** Wraps a Premium screen, and replaces it with a locked state while the user has no Premium. */
export function PremiumGate({ children }: PropsWithChildren) {
  return useIsPremium() ? children : <LockedFeature />;
}
