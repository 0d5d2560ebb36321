import { useLocalizer } from '../../../context/LocalizerContext';
import type { PayrollRates } from '../../../data/payrollParameters';
import { getPremiumPercents } from '../../../domain/payroll/deductions';
import { sumPayslipLine } from '../../../domain/payroll/payrollYear';
import type { Payslip } from '../../../domain/payroll/payslip';
import { DeductionRows } from '../components/DeductionRows';

interface PayslipRowsProps {
  payslips: readonly Payslip[];
  rates: PayrollRates;
  isPensioner: boolean;
}

/** The lines of one payslip, or their sums over several. */
export function PayslipRows({ payslips, rates, isPensioner }: PayslipRowsProps) {
  const { t, formatPercent } = useLocalizer();
  const { socialSecurityPercent, unemploymentPercent } = getPremiumPercents(rates, isPensioner);
  return (
    <DeductionRows
      grossKurus={sumPayslipLine(payslips, 'grossKurus')}
      deductions={[
        {
          label: t('calculators.lines.socialSecurity', {
            percent: formatPercent(socialSecurityPercent),
          }),
          kurus: sumPayslipLine(payslips, 'socialSecurityKurus'),
        },
        {
          label: t('calculators.lines.unemployment', {
            percent: formatPercent(unemploymentPercent),
          }),
          kurus: sumPayslipLine(payslips, 'unemploymentKurus'),
        },
        {
          label: t('calculators.lines.incomeTax'),
          kurus: sumPayslipLine(payslips, 'incomeTaxKurus'),
        },
        {
          label: t('calculators.lines.stampDuty'),
          kurus: sumPayslipLine(payslips, 'stampDutyKurus'),
        },
      ]}
      netKurus={sumPayslipLine(payslips, 'netKurus')}
    />
  );
}
