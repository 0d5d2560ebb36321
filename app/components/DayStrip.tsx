import { View } from 'react-native';
import { useLocalizer } from '../context/LocalizerContext';
import { type CategorizedDay, groupIntoSegments } from '../domain/optimizer/dayCategory';
import { getDay, getWeekdayIndex, getYear, toDayIndex } from '../utils/isoDate';
import { DayCell, DayCellText } from './DayCell';
import { Text } from './Text';

/** Nine cells with a weekday name fit a card at a screen width of 320 points. */
const MAXIMUM_ROW_LENGTH = 9;
const MAXIMUM_ROW_COUNT = 2;

interface DayStripProps {
  days: readonly CategorizedDay[];
}

function CellRow({ days, cellCount }: DayStripProps & { cellCount: number }) {
  const { getWeekdayName } = useLocalizer();
  return (
    <View className={`flex-row ${cellCount > 7 ? 'gap-0.5' : 'gap-1'}`}>
      {days.map(({ date, category }) => (
        <DayCell key={date} appearance={category} className="flex-1 rounded-[10px] pb-2 pt-1.5">
          <DayCellText
            appearance={category}
            variant="caption"
            allowFontScaling={false}
            style={{ fontSize: 11 }}
          >
            {getWeekdayName(getWeekdayIndex(toDayIndex(date)), 'short')}
          </DayCellText>
          <DayCellText appearance={category} variant="footnote" weight="bold">
            {getDay(date)}
          </DayCellText>
        </DayCell>
      ))}
      {days.length < cellCount && <View className="flex-1" />}
    </View>
  );
}

/** One block for each segment, as wide as its day count, between the first and last date. */
function SegmentBar({ days }: DayStripProps) {
  const { formatDate } = useLocalizer();
  const edgeDays = days.filter((_, index) => index === 0 || index === days.length - 1);
  return (
    <>
      <View className="flex-row gap-px">
        {groupIntoSegments(days).map(({ start, category, dayCount }) => (
          <DayCell
            key={start}
            appearance={category}
            className="h-9 rounded"
            style={{ flex: dayCount }}
          />
        ))}
      </View>
      <View className="flex-row justify-between gap-3">
        {edgeDays.map(({ date }) => (
          <Text key={date} variant="caption" color="muted" className="shrink">
            {formatDate(date, { currentYear: getYear(date), showsWeekday: true })}
          </Text>
        ))}
      </View>
    </>
  );
}

/** Decorative: the dates and figures of the run stand beside it as text. */
export function DayStrip({ days }: DayStripProps) {
  const rowCount = Math.ceil(days.length / MAXIMUM_ROW_LENGTH);
  const cellCount = Math.ceil(days.length / rowCount);
  return (
    <View aria-hidden className="gap-1">
      {rowCount > MAXIMUM_ROW_COUNT ? (
        <SegmentBar days={days} />
      ) : (
        Array.from({ length: rowCount }, (_, rowIndex) => (
          <CellRow
            key={rowIndex}
            days={days.slice(rowIndex * cellCount, (rowIndex + 1) * cellCount)}
            cellCount={cellCount}
          />
        ))
      )}
    </View>
  );
}
