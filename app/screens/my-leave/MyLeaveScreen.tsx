import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LeaveRecordList } from '../../components/LeaveRecordList';
import { TabHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { isHistoryOnly } from '../../domain/leave/leaveBalance';
import { LEAVE_TYPES } from '../../domain/leave/leaveRecord';
import { useLeaveBalance } from '../../hooks/useLeaveBalance';
import { BalanceCard } from './components/BalanceCard';
import { HireDatePrompt } from './components/HireDatePrompt';
import { LeaveRecordRow } from './components/LeaveRecordRow';
import { OverdraftNotice } from './components/OverdraftNotice';

const FILTERS = ['all', ...LEAVE_TYPES] as const;
type Filter = (typeof FILTERS)[number];

export function MyLeaveScreen() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const balance = useLeaveBalance();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const [filter, setFilter] = useState<Filter>('all');
  const matchingRecords = useMemo(
    () => (filter === 'all' ? records : records.filter(({ type }) => type === filter)),
    [records, filter],
  );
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
    <LeaveRecordList
      header={<TabHeader title={t('common.tabs.myLeave')} actions={addButton} />}
      ListHeaderComponent={summary}
      ListEmptyComponent={emptyState}
      records={matchingRecords}
      renderRow={(record) => (
        <LeaveRecordRow
          record={record}
          refundDays={balance?.sickRefunds.get(record.id)}
          isHistoryOnly={balance !== null && isHistoryOnly(balance, record)}
        />
      )}
    />
  );
}
