import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { LEAVE_TYPE_ICONS } from '../../../components/leaveTypeIcons';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { getLeaveStatus, type LeaveRecord } from '../../../domain/leave/leaveRecord';
import { useWidthClass } from '../../../hooks/useWidthClass';
import { formatLeaveLength } from '../../../i18n/leaveText';
import { getYear } from '../../../utils/isoDate';

const STATUS_ACCENTS = { planned: 'amber', taken: 'green', cancelled: 'gray' } as const;

interface LeaveRecordRowProps {
  record: LeaveRecord;
  /** The days of this record that sick leave gives back. */
  refundDays: number | undefined;
  isHistoryOnly: boolean;
}

export const LeaveRecordRow = memo(function LeaveRecordRow({
  record,
  refundDays,
  isHistoryOnly,
}: LeaveRecordRowProps) {
  const localizer = useLocalizer();
  const { t, formatDateRange } = localizer;
  const navigation = useNavigation();
  const today = useToday();
  const hasIcon = useWidthClass() !== 'minimal';
  const status = getLeaveStatus(record, today);
  const isCancelled = status === 'cancelled';
  const { icon, accent } = LEAVE_TYPE_ICONS[record.type];

  const subtitleLines = [formatDateRange(record, { currentYear: getYear(today) })];
  if (record.hours !== null) subtitleLines.push(t('common.dayCount', { count: record.days }));
  if (record.excuseReason && record.excuseReason !== 'other')
    subtitleLines.push(t(`leave.excuseReasons.${record.excuseReason}`));
  if (refundDays) subtitleLines.push(t('leave.list.sickRefund', { count: refundDays }));
  if (isHistoryOnly) subtitleLines.push(t('leave.list.historyOnly'));

  return (
    <ListRow
      icon={hasIcon ? icon : undefined}
      accent={isCancelled ? 'gray' : accent}
      title={t(`leave.types.${record.type}`)}
      subtitle={subtitleLines.join('\n')}
      onPress={() => navigation.navigate('LeaveForm', { recordId: record.id })}
      trailing={
        <View className="items-end gap-0.5">
          <Text
            weight="semibold"
            color={isCancelled ? 'muted' : 'foreground'}
            className={isCancelled ? 'line-through' : ''}
          >
            {formatLeaveLength(localizer, record)}
          </Text>
          <Pill label={t(`leave.statuses.${status}`)} accent={STATUS_ACCENTS[status]} />
        </View>
      }
    />
  );
});
