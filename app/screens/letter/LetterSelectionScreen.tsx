import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LeaveRecordList } from '../../components/LeaveRecordList';
import { LEAVE_TYPE_ICONS } from '../../components/leaveTypeIcons';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { type LeaveRecord } from '../../domain/leave/leaveRecord';
import type { ScreenProps } from '../../routes';
import { getYear } from '../../utils/isoDate';
import { summarizeLeave } from './letterText';

function RecordRow({ record }: { record: LeaveRecord }) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <ListRow
      {...LEAVE_TYPE_ICONS[record.type]}
      title={localizer.t(`leave.types.${record.type}`)}
      subtitle={summarizeLeave(localizer, record, getYear(today))}
      onPress={() => navigation.navigate('LetterPreview', { recordId: record.id })}
    />
  );
}

export function LetterSelectionScreen({ navigation }: ScreenProps<'LetterSelection'>) {
  const { t } = useLocalizer();
  const records = useUserData((userData) => userData.leaveRecords);
  const activeRecords = useMemo(
    () => records.filter(({ status }) => status !== 'cancelled'),
    [records],
  );
  const openLeaveForm = () => navigation.navigate('LeaveForm');

  const addButton = activeRecords.length > 0 && (
    <IconButton icon="add" label={t('leave.list.add')} onPress={openLeaveForm} />
  );
  const emptyState = (
    <EmptyState
      icon="document-text-outline"
      accent="violet"
      title={t('letter.selection.emptyTitle')}
      message={t('letter.selection.emptyMessage')}
    >
      <Button label={t('leave.list.add')} icon="add" onPress={openLeaveForm} />
      <Button
        label={t('leave.list.openOptimizer')}
        variant="plain"
        onPress={() => navigation.popTo('Tabs', { screen: 'Optimizer' })}
      />
    </EmptyState>
  );

  return (
    <LeaveRecordList
      header={<ScreenHeader title={t('letter.selection.title')} actions={addButton} />}
      ListEmptyComponent={emptyState}
      records={activeRecords}
      renderRow={(record) => <RecordRow record={record} />}
    />
  );
}
