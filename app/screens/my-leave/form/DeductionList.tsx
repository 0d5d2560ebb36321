import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { DayDeduction } from '../../../domain/leave/leaveDays';
import { sumField } from '../../../domain/sums';
import type { Localizer } from '../../../i18n/localizer';
import { getDay, getMonth, getWeekdayIndex, toDayIndex } from '../../../utils/isoDate';

/** Further days are summed in one last row. */
const MAXIMUM_ROW_COUNT = 14;

/** The width of the date column at a font scale of 1. */
const DATE_COLUMN_WIDTH = 84;

/** Names what sets a day apart from an ordinary working day. */
function formatDayReason({ t }: Localizer, { day, leaveDays }: DayDeduction): string {
  const [holiday] = day.holidays;
  if (day.kind === 'companyDayOff') return t('leave.preview.companyDayOff');
  if (day.isEve) return t('holidays.eve');
  if (holiday) return t(`holidays.shortNames.${holiday.id}`);
  if (day.kind === 'rest')
    return t(leaveDays > 0 ? 'leave.preview.chargedSaturday' : 'leave.preview.restDay');
  return leaveDays < 1 ? t('leave.form.halfDay') : '';
}

function DeductionRow({
  label,
  reason,
  leaveDays,
}: {
  label: string;
  reason?: string;
  leaveDays: number;
}) {
  const { formatNumber } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const isFree = leaveDays === 0;
  return (
    <View accessible className="flex-row items-center gap-2 py-1">
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Text
          variant="footnote"
          weight="medium"
          color={isFree ? 'muted' : 'foreground'}
          isTabular
          style={{ minWidth: DATE_COLUMN_WIDTH * fontScale }}
        >
          {label}
        </Text>
        <Text variant="footnote" color="muted" className="shrink">
          {reason}
        </Text>
      </View>
      <View
        className={`min-w-11 items-center rounded-full px-2 py-0.5 ${isFree ? 'bg-gray-tint' : 'bg-blue-tint'}`}
      >
        <Text variant="footnote" weight="semibold" color={isFree ? 'gray-strong' : 'blue-strong'}>
          {formatNumber(leaveDays)}
        </Text>
      </View>
    </View>
  );
}

/** What each date of a leave costs. */
export function DeductionList({ deductions }: { deductions: readonly DayDeduction[] }) {
  const localizer = useLocalizer();
  const { t, getMonthName, getWeekdayName } = localizer;
  const hiddenDeductions = deductions.slice(MAXIMUM_ROW_COUNT);
  return (
    <View className="py-2">
      {deductions.slice(0, MAXIMUM_ROW_COUNT).map((deduction) => {
        const { date, leaveDays } = deduction;
        const weekday = getWeekdayName(getWeekdayIndex(toDayIndex(date)), 'short');
        return (
          <DeductionRow
            key={date}
            label={`${getDay(date)} ${getMonthName(getMonth(date), 'short')} ${weekday}`}
            reason={formatDayReason(localizer, deduction)}
            leaveDays={leaveDays}
          />
        );
      })}
      {hiddenDeductions.length > 0 && (
        <DeductionRow
          label={t('leave.preview.moreDays', { count: hiddenDeductions.length })}
          leaveDays={sumField(hiddenDeductions, 'leaveDays')}
        />
      )}
    </View>
  );
}
