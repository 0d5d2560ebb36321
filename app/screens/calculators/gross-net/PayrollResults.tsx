import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { calculatePayrollYear, type PayrollYearInput } from '../../../domain/payroll/payrollYear';
import type { Payslip } from '../../../domain/payroll/payslip';
import { getMonth } from '../../../utils/isoDate';
import { MonthResultCard } from './MonthResultCard';
import { PayrollTable } from './PayrollTable';
import { PayslipRows } from './PayslipRows';

export const PayrollResults = memo(function PayrollResults({ input }: { input: PayrollYearInput }) {
  const { t, formatMoney, getMonthName } = useLocalizer();
  const [selectedMonth, setSelectedMonth] = useState(getMonth(useToday()));
  const payrollYear = useMemo(() => calculatePayrollYear(input), [input]);
  const { payslips, tariff, minimumWageShortfall } = payrollYear;
  const resultBasis = input.basis === 'gross' ? 'net' : 'gross';
  const selectedPayslip = payslips.find(({ month }) => month >= selectedMonth);
  if (!selectedPayslip) return null;

  const renderRows = (summedPayslips: readonly Payslip[]) => (
    <PayslipRows payslips={summedPayslips} rates={tariff.rates} isPensioner={input.isPensioner} />
  );

  return (
    <>
      <MonthResultCard
        payrollYear={payrollYear}
        resultBasis={resultBasis}
        selectedPayslip={selectedPayslip}
        onSelectMonth={setSelectedMonth}
        hasPayChanges={input.changes.length > 0}
      />
      {minimumWageShortfall && (
        <Notice
          tone="warning"
          title={t('calculators.grossNet.belowMinimumWageTitle')}
          message={t(`calculators.grossNet.belowMinimumWage.${input.basis}`, {
            month: `${getMonthName(minimumWageShortfall.month)} ${input.year}`,
            amount: formatMoney(minimumWageShortfall.minimumWageKurus),
          })}
        />
      )}
      <Card
        title={t('calculators.grossNet.deductions', { month: getMonthName(selectedPayslip.month) })}
        className="gap-1"
      >
        {renderRows([selectedPayslip])}
        <View className="gap-0.5">
          <Text variant="caption" color="muted">
            {t('calculators.grossNet.exemption', {
              amount: formatMoney(selectedPayslip.taxExemptionKurus),
            })}
          </Text>
          <Text variant="caption" color="muted">
            {t('calculators.grossNet.cumulativeTaxBase', {
              amount: formatMoney(selectedPayslip.cumulativeTaxBaseKurus),
            })}
          </Text>
        </View>
      </Card>
      <PayrollTable
        payrollYear={payrollYear}
        resultBasis={resultBasis}
        renderDeductions={(payslip) => renderRows([payslip])}
      />
      <Card title={t('calculators.grossNet.yearTotals', { year: input.year })} className="gap-1">
        {renderRows(payslips)}
      </Card>
    </>
  );
});
