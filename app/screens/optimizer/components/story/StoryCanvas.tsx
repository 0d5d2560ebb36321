import type { Ref } from 'react';
import { View } from 'react-native';
import { Gradient } from '../../../../components/Gradient';
import { LogoMark } from '../../../../components/Logo';
import { useLocalizer } from '../../../../context/LocalizerContext';
import type { YearPlan } from '../../../../domain/optimizer/yearPlan';
import { StoryBreakList } from './StoryBreakList';
import { StoryDayTiles } from './StoryDayTiles';
import { STORY_CONTENT_WIDTH, STORY_GRID, toPoints } from './storyLayout';
import { StoryText } from './StoryText';

interface StoryCanvasProps {
  ref: Ref<View>;
  heading: string;
  plan: YearPlan;
}

/** The image itself. Its padding keeps the text clear of the controls that story apps draw over it. */
export function StoryCanvas({ ref, heading, plan }: StoryCanvasProps) {
  const { t } = useLocalizer();
  const singleBreak = plan.opportunities.length === 1 ? plan.opportunities[0] : undefined;
  const circleSize = toPoints(240);
  return (
    <View
      ref={ref}
      // Android removes a view that only does layout, and then cannot capture it.
      collapsable={false}
      className="overflow-hidden bg-brand"
      style={{
        width: toPoints(STORY_GRID.width),
        height: toPoints(STORY_GRID.height),
        paddingHorizontal: toPoints((STORY_GRID.width - STORY_CONTENT_WIDTH) / 2),
        paddingVertical: toPoints(56),
      }}
    >
      <Gradient from="brand" to="brand-violet" />
      <View
        className="absolute bg-on-brand-tint"
        style={{
          width: circleSize,
          height: circleSize,
          borderRadius: circleSize / 2,
          top: -circleSize / 2,
          right: -circleSize / 3,
        }}
      />
      <View className="flex-1 justify-center" style={{ gap: toPoints(18) }}>
        <StoryText size={17} weight="semibold" color="on-brand-muted" numberOfLines={2}>
          {heading}
        </StoryText>
        <View>
          <StoryText size={28} weight="bold">
            {t('optimizer.withLeave', { count: plan.leaveDays })}
          </StoryText>
          <StoryText size={116} leading={1.05} weight="bold">
            {plan.daysOff}
          </StoryText>
          <StoryText size={28} weight="bold">
            {t('optimizer.daysOffUnit', { count: plan.daysOff })}
          </StoryText>
        </View>
        <StoryBreakList opportunities={plan.opportunities} />
        {singleBreak && <StoryDayTiles opportunity={singleBreak} />}
      </View>
      <View
        className="flex-row items-center"
        style={{ gap: toPoints(8), paddingTop: toPoints(12) }}
      >
        <LogoMark size={toPoints(28)} />
        <StoryText size={17} weight="semibold">
          {t('common.appName')}
        </StoryText>
      </View>
    </View>
  );
}
