import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { NotificationNotice } from '../../components/NotificationNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { getNextPayday, type PaydayRule } from '../../domain/payday/payday';
import { findPayPeriod } from '../../domain/salary/payPeriod';
import type { ScreenProps } from '../../routes';
import { addDays } from '../../utils/isoDate';
import { NoSalaryInsight } from './components/NoSalaryInsight';
import { PayPeriodReport } from './components/PayPeriodReport';

function LatestPayPeriod({ paydayRule }: { paydayRule: PaydayRule }) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { rateSource } = useServices();
  const today = useToday();
  const entries = useUserData((userData) => userData.salaryEntries);
  const period = useMemo(
    () => findPayPeriod(entries, paydayRule, today),
    [entries, paydayRule, today],
  );
  if (!period) return <NoSalaryInsight />;

  const notes = [
    t('insights.payPeriod.nextSummary', {
      date: formatDate(getNextPayday(paydayRule, addDays(today, 1)).date),
    }),
    t('insights.payPeriod.sources', { attribution: rateSource.getAttribution(localizer) }),
    t('insights.informational'),
  ];
  return (
    <>
      <PayPeriodReport key={period.inflationMonth} period={period}>
        <NotificationNotice message={t('insights.payPeriod.notificationsOff')} />
      </PayPeriodReport>
      <Footnote>{notes.join(' ')}</Footnote>
    </>
  );
}

export function PayPeriodSummaryScreen({ navigation }: ScreenProps<'PayPeriodSummary'>) {
  const { t } = useLocalizer();
  const paydayRule = useUserData((userData) => userData.profile.paydayRule);
  return (
    <Screen header={<ScreenHeader title={t('insights.titles.PayPeriodSummary')} />}>
      {paydayRule ? (
        <LatestPayPeriod paydayRule={paydayRule} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          accent="green"
          title={t('insights.payPeriod.noPaydayTitle')}
          message={t('insights.payPeriod.noPaydayMessage')}
        >
          <Button
            label={t('insights.payPeriod.setPayday')}
            onPress={() => navigation.navigate('PaydaySettings')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
