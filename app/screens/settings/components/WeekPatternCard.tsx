import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/form/FieldFrame';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { WEEKDAYS, type WeekPattern, WORKLOADS } from '../../../domain/calendar/workSchedule';

/** Wider than any short weekday name, so that all rows wrap or none does. */
const WEEKDAY_LABEL_WIDTH = 40;

interface WeekPatternCardProps {
  value: WeekPattern;
  onChange(weekPattern: WeekPattern): void;
  error?: string;
}

export function WeekPatternCard({ value, onChange, error }: WeekPatternCardProps) {
  const { t, getWeekdayName } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const options = WORKLOADS.map((workload) => ({
    value: workload,
    label: t(`settings.schedule.workloads.${workload}`),
  }));
  return (
    <Card title={t('settings.schedule.weekTitle')} className="gap-1">
      {WEEKDAYS.map((weekday, weekdayIndex) => (
        <View key={weekday} className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="medium" style={{ minWidth: WEEKDAY_LABEL_WIDTH * fontScale }}>
            {getWeekdayName(weekdayIndex, 'short')}
          </Text>
          <ChipGroup
            layout="wrap"
            label={getWeekdayName(weekdayIndex)}
            options={options}
            value={value[weekday]}
            onChange={(workload) => onChange({ ...value, [weekday]: workload })}
          />
        </View>
      ))}
      {error !== undefined && <FieldError message={error} />}
    </Card>
  );
}
