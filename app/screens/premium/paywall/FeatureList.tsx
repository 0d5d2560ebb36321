import { View } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { PREMIUM_FEATURES } from '../premiumFeatures';

export function FeatureList() {
  const { t } = useLocalizer();
  return (
    <HeroCard className="gap-3">
      <Text role="heading" variant="heading" weight="bold" color="on-brand">
        {t('premium.tagline')}
      </Text>
      {PREMIUM_FEATURES.map(({ route, icon }) => (
        <View key={route} accessible className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-on-brand-shade">
            <Icon name={icon} color="on-brand" />
          </View>
          <View className="flex-1">
            <Text weight="semibold" color="on-brand">
              {t(`insights.titles.${route}`)}
            </Text>
            <Text variant="footnote" color="on-brand-muted">
              {t(`insights.descriptions.${route}`)}
            </Text>
          </View>
        </View>
      ))}
    </HeroCard>
  );
}
