import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LEAVE_TYPE_ICONS } from '../../components/leaveTypeIcons';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { groupLeaveRecords, type LeaveRecord } from '../../domain/leave/leaveRecord';
import type { ScreenProps } from '../../routes';
import { getYear, type IsoDate } from '../../utils/isoDate';
import { summarizeLeave } from './letterText';

function listItems(records: readonly LeaveRecord[], today: IsoDate) {
  const activeRecords = records.filter(({ status }) => status !== 'cancelled');
  const { upcoming, past } = groupLeaveRecords(activeRecords, today);
  return [
    ...upcoming.map((record) => ({ record, group: 'upcoming' as const })),
    ...past.map((record) => ({ record, group: 'past' as const })),
  ];
}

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
  const today = useToday();
  const records = useUserData((userData) => userData.leaveRecords);
  const items = useMemo(() => listItems(records, today), [records, today]);
  const openLeaveForm = () => navigation.navigate('LeaveForm');

  const addButton = items.length > 0 && (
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
    <ListScreen
      header={<ScreenHeader title={t('letter.selection.title')} actions={addButton} />}
      ListEmptyComponent={emptyState}
      data={items}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item: { record, group }, index }) => {
        const isFirst = items[index - 1]?.group !== group;
        return (
          <View className="gap-2">
            {isFirst && <SectionTitle>{t(`leave.list.${group}`)}</SectionTitle>}
            <CardSegment isFirst={isFirst} isLast={items[index + 1]?.group !== group}>
              <RecordRow record={record} />
            </CardSegment>
          </View>
        );
      }}
    />
  );
}
