import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { useOpenPremiumFeature } from '../../premium/useOpenPremiumFeature';
import { TrendIllustration } from './TrendIllustration';

const FEATURES = [
  { route: 'PurchasingPower', icon: 'analytics-outline', accent: 'violet' },
  { route: 'PayPeriodSummary', icon: 'calendar-outline', accent: 'green' },
  { route: 'PersonalInflation', icon: 'cart-outline', accent: 'amber' },
  { route: 'MinimumWageHistory', icon: 'stats-chart-outline', accent: 'blue' },
] as const;

export function PremiumCards() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isLocked = !useIsPremium();
  const openPremiumFeature = useOpenPremiumFeature();
  return (
    <View className="gap-2">
      {FEATURES.map(({ route, icon, accent }) => (
        <Card key={route} className="gap-3" onPress={() => openPremiumFeature(route)}>
          <View className="flex-row items-center gap-3">
            <IconCircle icon={icon} accent={accent} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
                <Text weight="semibold" className="shrink">
                  {t(`insights.titles.${route}`)}
                </Text>
                {isLocked && (
                  <Pill accent="violet" icon="lock-closed" label={t('salary.premium.badge')} />
                )}
              </View>
              <Text variant="footnote" color="muted">
                {t(`insights.descriptions.${route}`)}
              </Text>
            </View>
            {!isLocked && <Icon name="chevron-forward" size={18} color="muted" />}
          </View>
          {isLocked && route === 'PurchasingPower' && <TrendIllustration />}
        </Card>
      ))}
      {isLocked && (
        <Button
          label={t('salary.premium.upgrade')}
          icon="sparkles"
          className="mt-1"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </View>
  );
}
