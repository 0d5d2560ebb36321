import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUnscaledWidth } from '../../../hooks/useUnscaledWidth';

const CALCULATORS = [
  { route: 'GrossNet', name: 'grossNet', icon: 'swap-vertical', accent: 'blue' },
  { route: 'RaiseVsInflation', name: 'raiseVsInflation', icon: 'trending-up', accent: 'green' },
  { route: 'Severance', name: 'severance', icon: 'briefcase-outline', accent: 'amber' },
  { route: 'RentIncrease', name: 'rentIncrease', icon: 'home-outline', accent: 'violet' },
] as const;

/** Below this window width at font scale 1, a title does not fit beside its icon. */
const MINIMUM_INLINE_WIDTH = 360;

export function CalculatorGrid() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isInline = useUnscaledWidth() >= MINIMUM_INLINE_WIDTH;
  return (
    <View className="flex-row flex-wrap gap-2">
      {CALCULATORS.map(({ route, name, icon, accent }) => (
        <Card
          key={route}
          padding="compact"
          className={`grow basis-2/5 gap-2.5 ${isInline ? 'flex-row items-center' : ''}`}
          onPress={() => navigation.navigate(route)}
        >
          <IconCircle icon={icon} accent={accent} />
          <Text weight="semibold" className="shrink">
            {t(`calculators.titles.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
