import { View } from 'react-native';
import { useLocalizer } from '../context/LocalizerContext';
import { WEEKDAYS } from '../domain/calendar/workSchedule';
import { Text } from './Text';

/** The column titles of a seven-column calendar, from Monday. */
export function WeekdayHeader() {
  const { getWeekdayName } = useLocalizer();
  return (
    <View aria-hidden className="w-full flex-row pb-1">
      {WEEKDAYS.map((weekday, weekdayIndex) => (
        <Text
          key={weekday}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center"
        >
          {getWeekdayName(weekdayIndex, 'short')}
        </Text>
      ))}
    </View>
  );
}
