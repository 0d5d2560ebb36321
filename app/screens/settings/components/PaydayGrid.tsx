import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import { LAST_DAY_OF_MONTH, type PaydayRule } from '../../../domain/payday/payday';
import { describePaydayRule } from '../settingSummaries';
import { GridCell, useTouchColumnCount } from './GridCell';

const DAYS_OF_MONTH = Array.from({ length: LAST_DAY_OF_MONTH }, (_, index) => index + 1);

interface PaydayGridProps {
  value: PaydayRule | null;
  onChange(rule: PaydayRule): void;
}

function PaydayOption({ rule, value, onChange }: PaydayGridProps & { rule: PaydayRule }) {
  const localizer = useLocalizer();
  const label = describePaydayRule(localizer, rule);
  const isSelected =
    rule.type === 'day'
      ? value?.type === 'day' && value.day === rule.day
      : value?.type === rule.type;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hasHaptic
      onPress={() => onChange(rule)}
      className="p-0.5"
    >
      <View
        className={`min-h-10 items-center justify-center rounded-xl ${isSelected ? 'bg-brand' : 'bg-gray-tint'}`}
      >
        <Text
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'on-brand' : 'foreground'}
          maxFontSizeMultiplier={1.3}
        >
          {rule.type === 'day' ? rule.day : label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The days of a month; the last working day fills the rest of the last row. */
export function PaydayGrid(props: PaydayGridProps) {
  const { t } = useLocalizer();
  const columnCount = useTouchColumnCount();
  return (
    <View role="radiogroup" aria-label={t('settings.payday.title')} className="flex-row flex-wrap">
      {DAYS_OF_MONTH.map((day) => (
        <GridCell key={day} columnCount={columnCount}>
          <PaydayOption {...props} rule={{ type: 'day', day }} />
        </GridCell>
      ))}
      <View className="grow">
        <PaydayOption {...props} rule={{ type: 'lastWorking' }} />
      </View>
    </View>
  );
}
