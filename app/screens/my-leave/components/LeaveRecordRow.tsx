import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { LEAVE_TYPE_ICONS } from '../../../components/leaveTypeIcons';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { isHistoryOnly, type LeaveBalance } from '../../../domain/leave/leaveBalance';
import { getLeaveStatus, type LeaveRecord } from '../../../domain/leave/leaveRecord';
import { formatLeaveLength } from '../../../i18n/leaveText';
import { getYear } from '../../../utils/isoDate';

const STATUS_ACCENTS = { planned: 'amber', taken: 'green', cancelled: 'gray' } as const;

export function LeaveRecordRow({
  record,
  balance,
}: {
  record: LeaveRecord;
  balance: LeaveBalance | null;
}) {
  const localizer = useLocalizer();
  const { t, formatDateRange } = localizer;
  const navigation = useNavigation();
  const today = useToday();
  const status = getLeaveStatus(record, today);
  const isCancelled = status === 'cancelled';
  const { icon, accent } = LEAVE_TYPE_ICONS[record.type];
  const refundDays = balance?.sickRefunds.get(record.id);

  const subtitleLines = [formatDateRange(record, { currentYear: getYear(today) })];
  if (record.hours !== null) subtitleLines.push(t('common.dayCount', { count: record.days }));
  if (record.excuseReason && record.excuseReason !== 'other')
    subtitleLines.push(t(`leave.excuseReasons.${record.excuseReason}`));
  if (refundDays) subtitleLines.push(t('leave.list.sickRefund', { count: refundDays }));
  if (balance && isHistoryOnly(balance, record)) subtitleLines.push(t('leave.list.historyOnly'));

  return (
    <ListRow
      icon={icon}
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
}
