import { View } from 'react-native';
// The package's root also bundles its agenda and timeline, with their dependencies.
import Calendar from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';
import { Card } from '../../../../components/Card';
import { type DayAppearance, DayCell, DayCellText } from '../../../../components/DayCell';
import { Text } from '../../../../components/Text';
import { WeekdayHeader } from '../../../../components/WeekdayHeader';
import { createRequiredContext } from '../../../../context/createRequiredContext';
import { useLocalizer } from '../../../../context/LocalizerContext';
import type { WorkCalendar } from '../../../../domain/calendar/workCalendar';
import { categorizeDays } from '../../../../domain/optimizer/dayCategory';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  getYear,
  type IsoDate,
  listDates,
  toIsoMonth,
} from '../../../../utils/isoDate';
import { Legend } from '../Legend';

const LEGEND_ORDER = [
  'leave',
  'halfLeave',
  'holiday',
  'companyDayOff',
  'rest',
  'booked',
  'returnDay',
] as const;

/** The card shows through in both themes. Without margins, a week with no cell has no height. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0, marginHorizontal: -2 };

/** Other leave can delay the return by months. The calendar then ends with the run. */
const MAXIMUM_RETURN_DELAY_DAYS = 14;

type Appearances = ReadonlyMap<IsoDate, DayAppearance>;

const [AppearancesContext, useAppearances] =
  createRequiredContext<Appearances>('AppearancesContext');

function getLastShownDate({ end }: Opportunity, returnDate: IsoDate): IsoDate {
  return returnDate <= addDays(end, MAXIMUM_RETURN_DELAY_DAYS) ? returnDate : end;
}

/** Covers the whole weeks from the start of the run to the last shown date. Only the run is marked. */
function createAppearances(
  calendar: WorkCalendar,
  opportunity: Opportunity,
  returnDate: IsoDate,
): Appearances {
  const weeks = {
    start: getWeekStart(opportunity.start),
    end: addDays(getWeekStart(getLastShownDate(opportunity, returnDate)), DAYS_PER_WEEK - 1),
  };
  return new Map(
    categorizeDays(calendar, weeks, opportunity.leaveRange).map(({ date, category }) => {
      const isInRun = date >= opportunity.start && date <= opportunity.end;
      if (isInRun || category === 'booked') return [date, category];
      return [date, date === returnDate ? 'returnDay' : 'work'];
    }),
  );
}

/** Replaces the library's header, whose month and weekday names come from a global locale. */
function MonthHeader({ current }: { current: IsoDate }) {
  const { formatMonth } = useLocalizer();
  return (
    <View className="gap-2">
      <Text role="heading" weight="semibold" className="px-0.5">
        {formatMonth(current)}
      </Text>
      <WeekdayHeader />
    </View>
  );
}

function CalendarDay({ date }: { date?: DateData }) {
  const { t, formatDate } = useLocalizer();
  const appearance = useAppearances().get(date?.dateString ?? '');
  if (!date || !appearance) return null;
  const { dateString, day } = date;
  const dateText = formatDate(dateString, { currentYear: getYear(dateString), showsWeekday: true });
  const accessibilityProps =
    appearance === 'work'
      ? { 'aria-hidden': true }
      : ({
          accessible: true,
          role: 'img',
          'aria-label': `${dateText}: ${t(`optimizer.days.${appearance}`)}`,
        } as const);
  return (
    <DayCell
      appearance={appearance}
      className="m-0.5 h-10 self-stretch rounded-[10px]"
      {...accessibilityProps}
    >
      <DayCellText appearance={appearance} weight={appearance === 'work' ? 'regular' : 'semibold'}>
        {day}
      </DayCellText>
    </DayCell>
  );
}

interface OpportunityCalendarProps {
  calendar: WorkCalendar;
  opportunity: Opportunity;
  returnDate: IsoDate;
}

export function OpportunityCalendar({
  calendar,
  opportunity,
  returnDate,
}: OpportunityCalendarProps) {
  const { t } = useLocalizer();
  const appearances = createAppearances(calendar, opportunity, returnDate);
  const end = getLastShownDate(opportunity, returnDate);
  const months = new Set(listDates({ start: opportunity.start, end }).map(toIsoMonth));
  const usedAppearances = new Set(appearances.values());
  const legendItems = LEGEND_ORDER.filter((appearance) => usedAppearances.has(appearance)).map(
    (appearance) => ({
      label: t(`optimizer.days.${appearance}`),
      swatch: <DayCell appearance={appearance} className="h-4 w-4 rounded" />,
    }),
  );

  return (
    <Card className="gap-3">
      <AppearancesContext value={appearances}>
        {Array.from(months, (month) => (
          <Calendar
            key={month}
            current={`${month}-01`}
            firstDay={1}
            hideExtraDays
            customHeader={MonthHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={CALENDAR_STYLE}
          />
        ))}
      </AppearancesContext>
      <Legend items={legendItems} />
    </Card>
  );
}
