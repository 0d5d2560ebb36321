import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useAppState } from '../../../context/StoreContext';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { CurrentPlanCard } from '../../premium/paywall/CurrentPlanCard';

export function PremiumSection() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const entitlement = useAppState(({ deviceData }) => deviceData.entitlement);

  if (isPremium && entitlement) return <CurrentPlanCard entitlement={entitlement} />;
  return (
    <HeroCard className="gap-3">
      <View>
        <Text role="heading" variant="figure" color="on-brand">
          {t('premium.title')}
        </Text>
        <Text color="on-brand-muted">
          {t(entitlement ? 'premium.status.expired' : 'premium.tagline')}
        </Text>
      </View>
      <Button
        label={t('premium.seePlans')}
        variant="onBrand"
        size="small"
        icon="sparkles"
        onPress={() => navigation.navigate('Paywall')}
      />
    </HeroCard>
  );
}
