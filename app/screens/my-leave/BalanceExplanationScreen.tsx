import { useNavigation } from '@react-navigation/native';
import { Figure } from '../../components/Figure';
import { Footnote } from '../../components/Footnote';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { getTotalSickRefund, type LeaveBalance } from '../../domain/leave/leaveBalance';
import { useLeaveBalance } from '../../hooks/useLeaveBalance';
import type { IsoDate } from '../../utils/isoDate';
import { AccrualList } from './components/AccrualList';
import { HireDatePrompt } from './components/HireDatePrompt';
import { StatutoryLeaveTable } from './components/StatutoryLeaveTable';
import { listBalanceLines } from './listBalanceLines';

function BalanceDetails({ balance, hireDate }: { balance: LeaveBalance; hireDate: IsoDate }) {
  const localizer = useLocalizer();
  const { t, formatNumber, formatDate } = localizer;
  const navigation = useNavigation();
  const remainingText = formatNumber(balance.remainingDays);
  const remarks = [
    { name: 'correctionIncluded', count: balance.correctionDays },
    { name: 'correctionDeducted', count: -balance.correctionDays - balance.unrecordedDays },
    { name: 'sickRefund', count: getTotalSickRefund(balance) },
    { name: 'plannedAfterAccrual', count: balance.daysAfterNextAccrual },
  ] as const;

  return (
    <>
      <HeroCard className="items-start gap-1">
        <Text color="on-brand-muted">{t('leave.explanation.remaining')}</Text>
        <Figure
          value={remainingText}
          unit={t('leave.dayUnit', { count: balance.remainingDays })}
          color="on-brand"
        />
        <Pill
          accent="onBrand"
          label={t('leave.explanation.hireDate', { date: formatDate(hireDate) })}
        />
      </HeroCard>
      <RowGroup>
        {listBalanceLines(localizer, balance).map(({ name, label, value }) => (
          <ValueRow key={name} label={label} value={value} />
        ))}
        <ValueRow label={t('leave.balance.remaining')} value={remainingText} isTotal />
      </RowGroup>
      {remarks
        .filter(({ count }) => count > 0)
        .map(({ name, count }) => (
          <Footnote key={name}>{t(`leave.explanation.${name}`, { count })}</Footnote>
        ))}
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('leave.correction.title')}
          subtitle={t('leave.correction.subtitle')}
          onPress={() => navigation.navigate('BalanceCorrection')}
        />
        <ListRow
          icon="calendar-outline"
          accent="green"
          title={t('leave.explanation.editDates')}
          onPress={() => navigation.navigate('EmploymentDatesSettings')}
        />
        <ListRow
          icon="briefcase-outline"
          accent="violet"
          title={t('leave.explanation.editContract')}
          onPress={() => navigation.navigate('EmployerSettings')}
        />
      </RowGroup>
      <AccrualList balance={balance} />
      <StatutoryLeaveTable />
      <Footnote>
        {t('leave.explanation.trackingNote', { date: formatDate(balance.trackingStart) })}
      </Footnote>
    </>
  );
}

export function BalanceExplanationScreen() {
  const { t } = useLocalizer();
  const balance = useLeaveBalance();
  const hireDate = useUserData(({ profile }) => profile.hireDate);
  return (
    <Screen header={<ScreenHeader title={t('leave.explanation.title')} />}>
      {balance && hireDate ? (
        <BalanceDetails balance={balance} hireDate={hireDate} />
      ) : (
        <HireDatePrompt />
      )}
    </Screen>
  );
}
