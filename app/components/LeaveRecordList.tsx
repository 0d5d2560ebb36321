import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useLocalizer } from '../context/LocalizerContext';
import { useToday } from '../context/TodayContext';
import { groupLeaveRecords, type LeaveRecord } from '../domain/leave/leaveRecord';
import { CardSegment } from './CardSegment';
import { ListScreen } from './Screen';
import { SectionTitle } from './SectionTitle';

const VISIBLE_ROW_COUNT = 6;

interface LeaveRecordListProps extends Pick<
  ComponentProps<typeof ListScreen>,
  'header' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  records: readonly LeaveRecord[];
  renderRow(record: LeaveRecord): ReactNode;
}

/** A screen that lists `records` under "Upcoming" and "Past". */
export function LeaveRecordList({ records, renderRow, ...screenProps }: LeaveRecordListProps) {
  const { t } = useLocalizer();
  const today = useToday();
  const { upcoming, past } = useMemo(() => groupLeaveRecords(records, today), [records, today]);
  const orderedRecords = useMemo(() => [...upcoming, ...past], [upcoming, past]);

  return (
    <ListScreen
      {...screenProps}
      data={orderedRecords}
      initialNumToRender={VISIBLE_ROW_COUNT}
      renderItem={({ item: record, index }) => {
        const isFirst = record === upcoming[0] || record === past[0];
        return (
          <View className="gap-2">
            {isFirst && (
              <SectionTitle>
                {t(index < upcoming.length ? 'leave.list.upcoming' : 'leave.list.past')}
              </SectionTitle>
            )}
            <CardSegment
              isFirst={isFirst}
              isLast={record === upcoming.at(-1) || record === past.at(-1)}
            >
              {renderRow(record)}
            </CardSegment>
          </View>
        );
      }}
    />
  );
}
