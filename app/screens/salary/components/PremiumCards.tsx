import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { PREMIUM_FEATURES } from '../../premium/premiumFeatures';
import { useOpenPremiumFeature } from '../../premium/useOpenPremiumFeature';
import { TrendIllustration } from './TrendIllustration';

function FeatureCard({ route, icon, accent }: (typeof PREMIUM_FEATURES)[number]) {
  const { t } = useLocalizer();
  const isLocked = !useIsPremium();
  const openPremiumFeature = useOpenPremiumFeature();
  const title = t(`insights.titles.${route}`);
  const description = t(`insights.descriptions.${route}`);
  const badge = t('salary.premium.badge');
  const isIllustrated = isLocked && route === 'PurchasingPower';
  return (
    <Card
      className="gap-3"
      accessibilityLabel={isLocked ? `${title} (${badge}). ${description}` : undefined}
      onPress={() => openPremiumFeature(route)}
    >
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} accent={accent} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{title}</Text>
          <Text variant="footnote" color="muted">
            {description}
          </Text>
        </View>
        {isLocked ? (
          <IconCircle icon="lock-closed" accent="violet" size={28} />
        ) : (
          <Icon name="chevron-forward" size={18} color="muted" />
        )}
      </View>
      {isIllustrated && <TrendIllustration />}
    </Card>
  );
}

export function PremiumCards() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isLocked = !useIsPremium();
  return (
    <View className="gap-2">
      {PREMIUM_FEATURES.map((feature) => (
        <FeatureCard key={feature.route} {...feature} />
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
