import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useTheme } from '../../../context/ThemeContext';

const LINE_PATH = 'M0 26C22 15 38 19 58 27S96 29 116 25S148 35 170 32S200 21 228 17S274 13 300 6';

/** A fixed drawing of a chart. It has no axes and is labelled, so that nobody reads it as data. */
export function TrendIllustration() {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-16">
      <Svg width="100%" height="100%" viewBox="0 0 300 64" preserveAspectRatio="none">
        <Path d={`${LINE_PATH}V64H0Z`} fill={colors['violet-tint']} />
        <Path d={LINE_PATH} fill="none" stroke={colors.violet} strokeWidth={2.5} />
      </Svg>
      <Text
        variant="caption"
        color="violet-strong"
        maxFontSizeMultiplier={1.3}
        className="absolute bottom-1.5 right-2"
      >
        {t('salary.premium.illustration')}
      </Text>
    </View>
  );
}
