import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { groupLeaveRecords, LEAVE_TYPES, type LeaveRecord } from '../../domain/leave/leaveRecord';
import { useLeaveBalance } from '../../hooks/useLeaveBalance';
import type { IsoDate } from '../../utils/isoDate';
import { BalanceCard } from './components/BalanceCard';
import { HireDatePrompt } from './components/HireDatePrompt';
import { LeaveRecordRow } from './components/LeaveRecordRow';
import { OverdraftNotice } from './components/OverdraftNotice';

const FILTERS = ['all', ...LEAVE_TYPES] as const;
type Filter = (typeof FILTERS)[number];

function listItems(records: readonly LeaveRecord[], filter: Filter, today: IsoDate) {
  const matchingRecords = records.filter(({ type }) => filter === 'all' || type === filter);
  const groups = groupLeaveRecords(matchingRecords, today);
  return (['upcoming', 'past'] as const).flatMap((group) =>
    groups[group].map((record, index, { length }) => ({
      record,
      group,
      isFirst: index === 0,
      isLast: index === length - 1,
    })),
  );
}

export function MyLeaveScreen() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const balance = useLeaveBalance();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const [filter, setFilter] = useState<Filter>('all');
  const items = useMemo(() => listItems(records, filter, today), [records, filter, today]);
  const hasRecords = records.length > 0;

  const addButton = (
    <IconButton
      icon="add"
      variant="primary"
      label={t('leave.list.add')}
      onPress={() => navigation.navigate('LeaveForm')}
    />
  );

  const summary = (
    <View className="gap-3 pb-3">
      {balance ? <BalanceCard balance={balance} /> : <HireDatePrompt />}
      {balance && balance.remainingDays < 0 && <OverdraftNotice balance={balance} />}
      {hasRecords && (
        <ChipGroup
          label={t('leave.list.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`leave.list.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );

  const emptyState = hasRecords ? (
    <EmptyState
      icon="funnel-outline"
      accent="gray"
      title={t('leave.list.emptyFilterTitle')}
      message={t('leave.list.emptyFilterMessage')}
    >
      <Button
        label={t('leave.list.showAll')}
        variant="secondary"
        onPress={() => setFilter('all')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="sparkles-outline"
      accent="violet"
      title={t('leave.list.emptyTitle')}
      message={t('leave.list.emptyMessage')}
    >
      <Button
        label={t('leave.list.openOptimizer')}
        variant={balance ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Optimizer' })}
      />
    </EmptyState>
  );

  return (
    <ListScreen
      header={<TabHeader title={t('common.tabs.myLeave')} actions={addButton} />}
      ListHeaderComponent={summary}
      ListEmptyComponent={emptyState}
      data={items}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item: { record, group, isFirst, isLast } }) => (
        <View className="gap-2">
          {isFirst && <SectionTitle>{t(`leave.list.${group}`)}</SectionTitle>}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <LeaveRecordRow record={record} balance={balance} />
          </CardSegment>
        </View>
      )}
    />
  );
}
