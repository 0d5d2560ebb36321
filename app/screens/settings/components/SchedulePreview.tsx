import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { WeekdayHeader } from '../../../components/WeekdayHeader';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { getScheduledWorkload } from '../../../domain/calendar/schedulePresets';
import { type WorkSchedule } from '../../../domain/calendar/workSchedule';
import {
  addDays,
  DAYS_PER_WEEK,
  getDay,
  getWeekStart,
  getYear,
  listDates,
} from '../../../utils/isoDate';
import { GridCell } from './GridCell';
import { WorkloadTile } from './WorkloadTile';

const WEEK_COUNT = 4;

/** Shows `schedule` on the real dates of this week and the following ones. */
export function SchedulePreview({ schedule }: { schedule: WorkSchedule }) {
  const { t, formatDate, formatDateRange } = useLocalizer();
  const today = useToday();
  const start = getWeekStart(today);
  const range = { start, end: addDays(start, WEEK_COUNT * DAYS_PER_WEEK - 1) };
  const currentYear = getYear(today);

  return (
    <Card title={t('settings.schedule.previewTitle')}>
      <Text variant="footnote" color="muted">
        {formatDateRange(range, { currentYear })}
      </Text>
      <View className="-mx-1 flex-row flex-wrap py-2">
        <WeekdayHeader />
        {listDates(range).map((date) => {
          const workload = getScheduledWorkload(schedule, date);
          const label = `${formatDate(date, { currentYear, showsWeekday: true })}: ${t(`settings.schedule.workloads.${workload}`)}`;
          return (
            <GridCell key={date} columnCount={DAYS_PER_WEEK}>
              <View accessible role="img" aria-label={label}>
                <WorkloadTile
                  dayNumber={getDay(date)}
                  workload={workload}
                  isToday={date === today}
                />
              </View>
            </GridCell>
          );
        })}
      </View>
      <Text variant="caption" color="muted">
        {t('settings.schedule.previewNote')}
      </Text>
    </Card>
  );
}
