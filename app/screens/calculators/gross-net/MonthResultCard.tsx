import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { averagePayslipLine } from '../../../domain/payroll/payrollYear';
import type { MonthSelectionProps } from './monthSelection';
import { PayrollChart } from './PayrollChart';

interface MonthResultCardProps extends MonthSelectionProps {
  hasPayChanges: boolean;
}

export function MonthResultCard({ hasPayChanges, ...selectionProps }: MonthResultCardProps) {
  const { t, formatMoney, formatPercent, getMonthName } = useLocalizer();
  const { payrollYear, resultBasis, selectedPayslip, onSelectMonth } = selectionProps;
  const { payslips, bracketChanges } = payrollYear;
  const { month } = selectedPayslip;
  const line = `${resultBasis}Kurus` as const;
  const december = payslips[payslips.length - 1] ?? selectedPayslip;
  const losesToBracket =
    !hasPayChanges &&
    december.bracketPercent > selectedPayslip.bracketPercent &&
    (december.netKurus < selectedPayslip.netKurus ||
      december.grossKurus > selectedPayslip.grossKurus);
  const changeTexts = bracketChanges.map(
    (payslip) => `${getMonthName(payslip.month)}\u00A0${formatPercent(payslip.bracketPercent)}`,
  );
  const bracketColor = bracketChanges.length > 0 ? 'amber-strong' : 'muted';
  const steadyNoteKey = payrollYear.isTaxExempt ? 'taxExempt' : 'noBracketChange';

  return (
    <Card>
      <View className="-my-2.5 -mr-3 flex-row items-center">
        <Text color="muted" className="flex-1">
          {t(`calculators.grossNet.result.${resultBasis}`, { month: getMonthName(month) })}
        </Text>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('calculators.grossNet.previousMonth')}
          isDisabled={selectedPayslip === payslips[0]}
          onPress={() => onSelectMonth(month - 1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('calculators.grossNet.nextMonth')}
          isDisabled={selectedPayslip === december}
          onPress={() => onSelectMonth(month + 1)}
        />
      </View>
      <View pointerEvents="none">
        <Figure size="amount" value={formatMoney(selectedPayslip[line], 'kurus')} />
      </View>
      <Text variant="footnote" color="muted" className="pb-1">
        {losesToBracket
          ? t(`calculators.grossNet.decemberResult.${resultBasis}`, {
              amount: formatMoney(december[line], 'lira'),
            })
          : t(`calculators.grossNet.averageResult.${resultBasis}`, {
              amount: formatMoney(averagePayslipLine(payslips, line), 'lira'),
            })}
      </Text>
      <PayrollChart {...selectionProps} />
      <View className="flex-row gap-1.5 pt-2">
        <Icon name="trending-up" size={16} color={bracketColor} />
        <Text variant="caption" weight="medium" color={bracketColor} className="flex-1">
          {changeTexts.length > 0
            ? t('calculators.grossNet.bracketChanges', { changes: changeTexts.join(' · ') })
            : t(`calculators.grossNet.${steadyNoteKey}`)}
        </Text>
      </View>
    </Card>
  );
}
