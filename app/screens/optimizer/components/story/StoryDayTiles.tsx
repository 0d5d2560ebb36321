import { View } from 'react-native';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { useTheme } from '../../../../context/ThemeContext';
import { categorizeDays, isLeaveCategory } from '../../../../domain/optimizer/dayCategory';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import { useWorkCalendar } from '../../../../hooks/useWorkCalendar';
import { getDay } from '../../../../utils/isoDate';
import { STORY_CONTENT_WIDTH, toPoints } from './storyLayout';
import { StoryText } from './StoryText';

const MAXIMUM_ROW_LENGTH = 9;
const MAXIMUM_ROW_COUNT = 2;
const GAP = 4;
const TILE_HEIGHT = 36;

/** One tile for each day of a single break, with its leave days filled. A longer break has none. */
export function StoryDayTiles({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const days = categorizeDays(useWorkCalendar(), opportunity, opportunity.leaveRange);
  const rowCount = Math.ceil(days.length / MAXIMUM_ROW_LENGTH);
  if (rowCount > MAXIMUM_ROW_COUNT) return null;
  const rowLength = Math.ceil(days.length / rowCount);
  // One unit of slack keeps pixel rounding from wrapping the last tile of a row.
  const tileWidth = (STORY_CONTENT_WIDTH - 1 - GAP * (rowLength - 1)) / rowLength;
  const tileStyle = {
    width: toPoints(tileWidth),
    height: toPoints(TILE_HEIGHT),
    borderRadius: toPoints(9),
  };

  return (
    <View style={{ gap: toPoints(8) }}>
      <View className="flex-row flex-wrap" style={{ gap: toPoints(GAP) }}>
        {days.map(({ date, category }) => {
          const isLeave = isLeaveCategory(category);
          return (
            <View
              key={date}
              className={`items-center justify-center ${isLeave ? 'bg-on-brand' : 'bg-on-brand-tint'}`}
              style={tileStyle}
            >
              <StoryText size={14} weight="bold" style={isLeave && { color: colors['brand-end'] }}>
                {getDay(date)}
              </StoryText>
            </View>
          );
        })}
      </View>
      <View className="flex-row items-center" style={{ gap: toPoints(6) }}>
        <View
          className="bg-on-brand"
          style={{ width: toPoints(10), height: toPoints(10), borderRadius: toPoints(3) }}
        />
        <StoryText size={12} color="on-brand-muted">
          {t('optimizer.days.leave')}
        </StoryText>
      </View>
    </View>
  );
}
