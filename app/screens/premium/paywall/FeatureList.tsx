import { useWindowDimensions, View } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { PREMIUM_FEATURES } from '../premiumFeatures';

/** In a shorter window the descriptions would push every plan out of view. */
const MINIMUM_DETAILED_HEIGHT = 700;

export function FeatureList() {
  const { t } = useLocalizer();
  const showsDescriptions = useWindowDimensions().height >= MINIMUM_DETAILED_HEIGHT;
  return (
    <HeroCard className="gap-2.5">
      <Text role="heading" variant="heading" weight="bold" color="on-brand">
        {t('premium.tagline')}
      </Text>
      {PREMIUM_FEATURES.map(({ route, icon }) => (
        <View key={route} accessible className="flex-row items-center gap-3">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-on-brand-shade">
            <Icon name={icon} color="on-brand" />
          </View>
          <View className="flex-1">
            <Text weight="semibold" color="on-brand">
              {t(`insights.titles.${route}`)}
            </Text>
            {showsDescriptions && (
              <Text variant="footnote" color="on-brand-muted">
                {t(`insights.descriptions.${route}`)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </HeroCard>
  );
}
