import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import type { MarkedList } from '../../../domain/calendar/markedDates';
import {
  countCalendarDays,
  type DateRange,
  getWeekdayIndex,
  toDayIndex,
} from '../../../utils/isoDate';
import { MARKED_LIST_STYLES } from '../markedListStyles';

interface MarkedRangeRowProps {
  list: MarkedList;
  range: DateRange;
  onRemove(range: DateRange): unknown;
}

export function MarkedRangeRow({ list, range, onRemove }: MarkedRangeRowProps) {
  const { t, formatDateRange, getWeekdayName } = useLocalizer();
  const isPast = range.end < useToday();
  const { icon, accent } = MARKED_LIST_STYLES[list];
  const dates = formatDateRange(range);
  const count = countCalendarDays(range);
  const detail =
    count === 1
      ? getWeekdayName(getWeekdayIndex(toDayIndex(range.start)))
      : t('common.dayCount', { count });
  return (
    <ListRow
      icon={icon}
      accent={isPast ? 'gray' : accent}
      title={dates}
      subtitle={isPast ? `${detail} · ${t('settings.markedDates.past')}` : detail}
      trailing={
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('settings.markedDates.remove', { dates })}
          onPress={() => onRemove(range)}
        />
      }
    />
  );
}
