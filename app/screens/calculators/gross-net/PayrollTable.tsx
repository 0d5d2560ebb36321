import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/DividedList';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Payslip } from '../../../domain/payroll/payslip';
import type { MonthSelectionProps } from './monthSelection';

interface PayrollTableProps extends Pick<MonthSelectionProps, 'payrollYear' | 'resultBasis'> {
  renderDeductions(payslip: Payslip): ReactNode;
}

/** At font scale 1: the longest month name, a rate with its arrow, and a character of an amount. */
const MONTH_WIDTH = 80;
const RATE_WIDTH = 62;
const CHARACTER_WIDTH = 8.7;

/** The screen's and the card's padding, and the two gaps of a row. */
const HORIZONTAL_SPACING = 32 + 32 + 16;

/** One row a month. A row expands in place, because the deductions card is off screen by then. */
export function PayrollTable({ payrollYear, resultBasis, renderDeductions }: PayrollTableProps) {
  const { t, formatMoney, formatPercent, getMonthName } = useLocalizer();
  const [expandedMonth, setExpandedMonth] = useState<number | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const maximumKurus = Math.max(
    ...payrollYear.payslips.map((payslip) => payslip[`${resultBasis}Kurus`]),
  );
  const amountWidth = formatMoney(maximumKurus, 'kurus').length * CHARACTER_WIDTH;
  const isInline =
    (MONTH_WIDTH + RATE_WIDTH + amountWidth) * fontScale <= width - HORIZONTAL_SPACING;
  const inputBasis = resultBasis === 'net' ? 'gross' : 'net';

  return (
    <Card title={t('calculators.grossNet.table')} className="pb-1">
      <Text variant="footnote" color="muted" className="pb-1">
        {t('calculators.grossNet.tableHint')}
      </Text>
      <DividedList>
        {payrollYear.payslips.map((payslip) => {
          const isExpanded = payslip.month === expandedMonth;
          const isBracketChange = payrollYear.bracketChanges.includes(payslip);
          const texts = {
            month: getMonthName(payslip.month),
            gross: formatMoney(payslip.grossKurus, 'kurus'),
            net: formatMoney(payslip.netKurus, 'kurus'),
            percent: formatPercent(payslip.bracketPercent),
          };
          return (
            <View key={payslip.month}>
              <Touchable
                aria-label={t('calculators.grossNet.rowLabel', texts)}
                aria-expanded={isExpanded}
                onPress={() => setExpandedMonth(isExpanded ? null : payslip.month)}
                className="min-h-12 flex-row flex-wrap items-center gap-x-2 py-2"
              >
                <Text
                  weight="medium"
                  color={isExpanded ? 'primary' : 'foreground'}
                  className={isInline ? '' : 'grow'}
                  style={{ minWidth: MONTH_WIDTH * fontScale }}
                >
                  {texts.month}
                </Text>
                <Pill
                  accent={isBracketChange ? 'amber' : 'gray'}
                  icon={isBracketChange ? 'arrow-up' : undefined}
                  label={texts.percent}
                />
                <View
                  className={
                    isInline
                      ? 'grow items-end'
                      : 'w-full flex-row flex-wrap items-baseline justify-between gap-x-2 pt-1'
                  }
                >
                  <Text weight="semibold" isTabular>
                    {texts[resultBasis]}
                  </Text>
                  <Text variant="caption" color="muted">
                    {`${t(`calculators.lines.${inputBasis}`)} ${formatMoney(payslip[`${inputBasis}Kurus`], 'lira')}`}
                  </Text>
                </View>
              </Touchable>
              {isExpanded && (
                <View className="mb-3 rounded-xl bg-background px-3 py-1.5">
                  {renderDeductions(payslip)}
                </View>
              )}
            </View>
          );
        })}
      </DividedList>
    </Card>
  );
}
