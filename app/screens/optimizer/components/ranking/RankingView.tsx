import { type ReactNode, useCallback, useMemo } from 'react';
import { type ListRenderItem, View } from 'react-native';
import { Footnote } from '../../../../components/Footnote';
import { Notice } from '../../../../components/Notice';
import { ListScreen } from '../../../../components/Screen';
import { useLocalizer } from '../../../../context/LocalizerContext';
import {
  findOpportunities,
  type OpportunityGroup,
} from '../../../../domain/optimizer/opportunities';
import { findSchoolCalendarEnd } from '../../../../domain/optimizer/planningYears';
import { findRankingShortfall } from '../../../../domain/optimizer/rankingShortfall';
import type { OptimizerQuery } from '../../hooks/useOptimizerQuery';
import type { UpdateSettings } from '../../hooks/useOptimizerSettings';
import { OpportunityCard } from './OpportunityCard';
import { ShortfallMessage } from './ShortfallMessage';

const VISIBLE_CARD_COUNT = 3;

interface RankingViewProps {
  query: OptimizerQuery;
  /** The inputs above the list. */
  controls: ReactNode;
  updateSettings: UpdateSettings;
}

export function RankingView({ query, controls, updateSettings }: RankingViewProps) {
  const { t, formatDate } = useLocalizer();
  const { calendar, year, prefersSchoolBreaks } = query;
  const groups = useMemo(() => findOpportunities(query.calendar, query), [query]);
  const shortfall = useMemo(
    () => findRankingShortfall(query.calendar, query, groups),
    [query, groups],
  );
  const renderCard = useCallback<ListRenderItem<OpportunityGroup>>(
    ({ item }) => <OpportunityCard group={item} calendar={calendar} />,
    [calendar],
  );

  const schoolCalendarEnd = findSchoolCalendarEnd(year);
  const schoolMessage =
    schoolCalendarEnd !== null && groups.length > 0
      ? t('optimizer.ranking.schoolCalendarEnd', { date: formatDate(schoolCalendarEnd) })
      : null;

  return (
    <ListScreen
      header={null}
      data={groups}
      renderItem={renderCard}
      initialNumToRender={VISIBLE_CARD_COUNT}
      maxToRenderPerBatch={VISIBLE_CARD_COUNT}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {controls}
          {shortfall && (
            <ShortfallMessage shortfall={shortfall} year={year} updateSettings={updateSettings} />
          )}
          {schoolMessage !== null && prefersSchoolBreaks && (
            <Notice tone="info" icon="school" message={schoolMessage} />
          )}
        </View>
      }
      ListFooterComponent={
        schoolMessage !== null && !prefersSchoolBreaks ? (
          <Footnote icon="school-outline">{schoolMessage}</Footnote>
        ) : null
      }
    />
  );
}
