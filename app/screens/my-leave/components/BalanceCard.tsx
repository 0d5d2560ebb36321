import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/DividedList';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import {
  canHaveUntrackedDays,
  getFirstYearProgress,
  isFirstYearWithoutLeave,
  type LeaveBalance,
} from '../../../domain/leave/leaveBalance';
import { listBalanceLines } from '../listBalanceLines';
import { BalanceRing } from './BalanceRing';

const SUMMARY_CLASSES = 'flex-row flex-wrap items-center justify-center gap-4 pb-4';

/** The width that the first-year text needs beside the ring, at a font scale of 1. */
const FIRST_YEAR_TEXT_WIDTH = 112;

/** The lines that have a slice of the ring carry its colour. */
const MARKER_CLASSES: Partial<Record<string, string>> = {
  correction: 'bg-gray-soft',
  used: 'bg-gray-soft',
  planned: 'bg-amber',
};

function BalanceSummary({ balance }: { balance: LeaveBalance }) {
  const localizer = useLocalizer();
  const { remainingDays, plannedDays, usedDays, unrecordedDays } = balance;
  return (
    <View className={SUMMARY_CLASSES}>
      <BalanceRing
        slices={[
          { size: remainingDays, color: 'primary' },
          { size: plannedDays, color: 'amber' },
          { size: usedDays + unrecordedDays, color: 'gray-soft' },
        ]}
        value={localizer.formatNumber(remainingDays)}
        valueColor={remainingDays < 0 ? 'danger' : 'foreground'}
        unit={localizer.t('leave.balance.daysLeft', { count: remainingDays })}
      />
      <View className="grow gap-2.5">
        {listBalanceLines(localizer, balance).map(({ name, label, value }) => (
          <View key={name} accessible className="flex-row items-center gap-1.5">
            <Text color="muted">{label}</Text>
            {MARKER_CLASSES[name] && (
              <View className={`h-2 w-2 rounded-full ${MARKER_CLASSES[name]}`} />
            )}
            <Text weight="semibold" isTabular className="grow text-right">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function FirstYearSummary({ balance }: { balance: LeaveBalance }) {
  const { t, formatNumber, formatDate } = useLocalizer();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { daysUntilAccrual, elapsedShare } = getFirstYearProgress(balance, today);
  return (
    <View className={SUMMARY_CLASSES}>
      <BalanceRing
        slices={[
          { size: elapsedShare, color: 'primary' },
          { size: 1 - elapsedShare, color: 'gray-soft' },
        ]}
        value={formatNumber(daysUntilAccrual)}
        unit={t('leave.homeCard.daysUntil', { count: daysUntilAccrual })}
      />
      <View className="flex-1 gap-1" style={{ minWidth: FIRST_YEAR_TEXT_WIDTH * fontScale }}>
        <Text variant="heading">
          {today < balance.trackingStart
            ? t('leave.balance.notStartedTitle', { date: formatDate(balance.trackingStart) })
            : t('leave.balance.firstYearTitle')}
        </Text>
        <Text variant="footnote" color="muted">
          {t('leave.balance.firstYearMessage')}
        </Text>
      </View>
    </View>
  );
}

export function BalanceCard({ balance }: { balance: LeaveBalance }) {
  const { t, formatDate } = useLocalizer();
  const navigation = useNavigation();
  const { nextAccrual, serviceYears } = balance;
  return (
    <Card padding="none" className="px-4 pb-1 pt-4">
      {isFirstYearWithoutLeave(balance) ? (
        <FirstYearSummary balance={balance} />
      ) : (
        <BalanceSummary balance={balance} />
      )}
      <Divider />
      <ListRow
        title={t(`leave.balance.${serviceYears === 0 ? 'firstAccrual' : 'nextAccrual'}`, {
          date: formatDate(nextAccrual.date),
          count: nextAccrual.days,
        })}
        subtitle={t('leave.explanation.title')}
        onPress={() => navigation.navigate('BalanceExplanation')}
      />
      {canHaveUntrackedDays(balance) && (
        <>
          <Divider />
          <ListRow
            title={t('leave.balance.carryOverTitle')}
            subtitle={t('leave.balance.carryOverMessage')}
            onPress={() => navigation.navigate('BalanceCorrection')}
          />
        </>
      )}
    </Card>
  );
}
