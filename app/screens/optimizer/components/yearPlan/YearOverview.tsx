import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { useTheme } from '../../../../context/ThemeContext';
import type { ColorName } from '../../../../context/themeTokens';
import type { WorkCalendar } from '../../../../domain/calendar/workCalendar';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import { useWidthClass } from '../../../../hooks/useWidthClass';
import { Legend } from '../Legend';
import {
  CELL_SIZE,
  createMarkPath,
  createMonthPaths,
  DAY_MARKS,
  type DayMark,
  type MonthPaths,
} from './monthPaths';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MONTH_VIEW_BOX = `0 0 ${7 * CELL_SIZE} ${6 * CELL_SIZE}`;
const SWATCH_SIZE = 12;

const MARK_COLORS: Record<DayMark, ColorName> = {
  leave: 'primary',
  holiday: 'red',
  restInBreak: 'blue-soft',
  booked: 'primary',
  rest: 'border',
  work: 'gray-soft',
};

/** Its props are strings, so a month is drawn again only when one of its days changes. */
const MonthGrid = memo(function MonthGrid({ name, ...paths }: MonthPaths & { name: string }) {
  const { colors } = useTheme();
  return (
    <View className="w-1/4 gap-1 px-1 pb-2">
      <Text
        variant="caption"
        weight="medium"
        color="muted"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
      >
        {name}
      </Text>
      <View style={{ aspectRatio: 7 / 6 }}>
        <Svg width="100%" height="100%" viewBox={MONTH_VIEW_BOX}>
          {DAY_MARKS.map(
            (mark) =>
              paths[mark] !== undefined && (
                <Path key={mark} d={paths[mark]} fill={colors[MARK_COLORS[mark]]} />
              ),
          )}
        </Svg>
      </View>
    </View>
  );
});

interface YearOverviewProps {
  calendar: WorkCalendar;
  year: number;
  opportunities: readonly Opportunity[];
}

export function YearOverview({ calendar, year, opportunities }: YearOverviewProps) {
  const { t, getMonthName } = useLocalizer();
  const { colors } = useTheme();
  const nameWidth = useWidthClass() === 'regular' ? 'long' : 'short';
  const months = MONTHS.map((month) => ({
    month,
    paths: createMonthPaths(calendar, year, month, opportunities),
  }));
  const leaveMonthNames = months
    .filter(({ paths }) => paths.leave !== undefined)
    .map(({ month }) => getMonthName(month));
  const legendItems = DAY_MARKS.filter((mark) => mark !== 'work')
    .filter((mark) => months.some(({ paths }) => paths[mark] !== undefined))
    .map((mark) => ({
      label: t(mark === 'restInBreak' ? 'yearPlan.restInBreak' : `optimizer.days.${mark}`),
      swatch: (
        <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox={`0 0 ${CELL_SIZE} ${CELL_SIZE}`}>
          <Path d={createMarkPath(mark)} fill={colors[MARK_COLORS[mark]]} />
        </Svg>
      ),
    }));

  return (
    <Card className="gap-1">
      <View
        accessible
        role="img"
        aria-label={t('yearPlan.overview', { year, months: leaveMonthNames.join(', ') })}
        className="-mx-1 flex-row flex-wrap"
      >
        {months.map(({ month, paths }) => (
          <MonthGrid key={month} name={getMonthName(month, nameWidth)} {...paths} />
        ))}
      </View>
      <Legend items={legendItems} />
    </Card>
  );
}
