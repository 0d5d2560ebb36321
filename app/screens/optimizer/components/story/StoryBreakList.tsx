import { View } from 'react-native';
import { useLocalizer } from '../../../../context/LocalizerContext';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import { getDay, getMonth, getYear, type IsoDate } from '../../../../utils/isoDate';
import { toPoints } from './storyLayout';
import { StoryText } from './StoryText';

const ROW_COUNT = 7;
const MAXIMUM_BREAK_COUNT = 2 * ROW_COUNT;

/** Keeps the longest breaks that fit, in date order, and leaves one row for the number of the others. */
function selectBreaks(opportunities: readonly Opportunity[]): readonly Opportunity[] {
  if (opportunities.length <= MAXIMUM_BREAK_COUNT) return opportunities;
  const longestBreaks = [...opportunities]
    .sort((first, second) => second.daysOff - first.daysOff)
    .slice(0, MAXIMUM_BREAK_COUNT - 2);
  return opportunities.filter((opportunity) => longestBreaks.includes(opportunity));
}

function BreakColumn({
  opportunities,
  isNarrow,
}: {
  opportunities: readonly Opportunity[];
  isNarrow: boolean;
}) {
  const { t, formatDateRange, getMonthName } = useLocalizer();
  const size = isNarrow ? 10.5 : 14;

  const formatShortDate = (date: IsoDate) =>
    `${getDay(date)} ${getMonthName(getMonth(date), 'short')}`;

  function formatDates({ start, end }: Opportunity) {
    const isInOneMonth = getMonth(start) === getMonth(end);
    if (!isNarrow && getYear(start) === getYear(end))
      return formatDateRange({ start, end }, { currentYear: getYear(end) });
    return `${isInOneMonth ? getDay(start) : formatShortDate(start)}–${formatShortDate(end)}`;
  }

  return (
    <View className="flex-1">
      {opportunities.map((opportunity) => (
        <View
          key={opportunity.id}
          className="flex-row items-center justify-between"
          style={{ height: toPoints(25) }}
        >
          <StoryText size={size}>{formatDates(opportunity)}</StoryText>
          <StoryText size={size} weight="bold">
            {t('common.dayCount', { count: opportunity.daysOff })}
          </StoryText>
        </View>
      ))}
    </View>
  );
}

/** One column for up to seven breaks, two columns for more. */
export function StoryBreakList({ opportunities }: { opportunities: readonly Opportunity[] }) {
  const { t } = useLocalizer();
  const listedBreaks = selectBreaks(opportunities);
  const omittedCount = opportunities.length - listedBreaks.length;
  const hasTwoColumns = listedBreaks.length > ROW_COUNT;
  const columnLength = Math.ceil(listedBreaks.length / (hasTwoColumns ? 2 : 1));
  return (
    <View
      className="bg-on-brand-tint"
      style={{
        borderRadius: toPoints(18),
        paddingHorizontal: toPoints(16),
        paddingVertical: toPoints(12),
      }}
    >
      <View className="flex-row" style={{ gap: toPoints(10) }}>
        <BreakColumn opportunities={listedBreaks.slice(0, columnLength)} isNarrow={hasTwoColumns} />
        {hasTwoColumns && (
          <>
            <View className="bg-on-brand opacity-30" style={{ width: toPoints(1) }} />
            <BreakColumn opportunities={listedBreaks.slice(columnLength)} isNarrow />
          </>
        )}
      </View>
      {omittedCount > 0 && (
        <StoryText size={12} leading={2} weight="semibold" className="text-center">
          {t('story.moreBreaks', { count: omittedCount })}
        </StoryText>
      )}
    </View>
  );
}
