import { View } from 'react-native';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../context/LocalizerContext';
import type { ScreenProps } from '../../routes';
import { MarkedRangeForm } from './components/MarkedRangeForm';
import { MarkedRangeRow } from './components/MarkedRangeRow';
import { MARKED_LIST_STYLES } from './markedListStyles';
import { useMarkedDates } from './useMarkedDates';

export function MarkedDatesScreen({ route }: ScreenProps<'MarkedDates'>) {
  const { list } = route.params;
  const { t } = useLocalizer();
  const { dateCount, ranges, findErrorMessage, addRange, removeRange } = useMarkedDates(list);
  return (
    <ListScreen
      header={<ScreenHeader title={t(`settings.markedDates.${list}.title`)} />}
      data={ranges}
      keyExtractor={(range) => range.start}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <Text color="muted" className="px-1">
            {t(`settings.markedDates.${list}.intro`)}
          </Text>
          <MarkedRangeForm findErrorMessage={findErrorMessage} onAdd={addRange} />
          {dateCount > 0 && (
            <SectionTitle>{t('settings.markedDates.listTitle', { count: dateCount })}</SectionTitle>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          {...MARKED_LIST_STYLES[list]}
          title={t(`settings.markedDates.${list}.emptyTitle`)}
          message={t(`settings.markedDates.${list}.emptyMessage`)}
        />
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === ranges.length - 1}>
          <MarkedRangeRow list={list} range={item} onRemove={removeRange} />
        </CardSegment>
      )}
    />
  );
}
