import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useTheme } from '../../../context/ThemeContext';
import { useRateCaption } from '../../../hooks/useRateCaption';
import { useRateState } from '../../../hooks/useRates';

/** The publisher and date of the rates. Pressing it refreshes them, as the pull gesture does. */
export function RateRefreshRow() {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const caption = useRateCaption();
  const { status, refreshRates } = useRateState((state) => state);
  const isLoading = status === 'loading';

  if (caption === null && !isLoading) return null;
  const text = caption ?? t('salary.rates.loading');
  return (
    <Touchable
      aria-label={`${t('salary.rates.refresh')}. ${text}`}
      aria-busy={isLoading}
      onPress={refreshRates}
      className="-my-2 min-h-11 flex-row items-center gap-1.5 px-1 py-1"
    >
      <View className="w-5 items-center">
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.muted} />
        ) : (
          <Icon name="refresh" size={16} color="muted" />
        )}
      </View>
      <Text variant="caption" color="muted" className="flex-1">
        {text}
      </Text>
    </Touchable>
  );
}
