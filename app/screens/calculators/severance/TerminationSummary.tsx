import { Card } from '../../../components/Card';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { TerminationPay } from '../../../domain/payroll/terminationPay';

/** The net of each payment. The rows stay without `pay`, so the fields below do not move. */
export function TerminationSummary({ pay }: { pay: TerminationPay | null }) {
  const { t, formatMoney } = useLocalizer();
  const rows = [
    { label: t('calculators.titles.severance'), payment: pay?.severance },
    { label: t('calculators.severance.notice'), payment: pay?.notice },
    { label: t('calculators.severance.unusedLeave'), payment: pay?.unusedLeave },
  ];
  return (
    <Card padding="none" className="px-4 py-2.5">
      {rows.map(({ label, payment }) => (
        <ValueRow
          key={label}
          spacing="compact"
          label={label}
          value={payment ? formatMoney(payment.netKurus, 'kurus') : '–'}
        />
      ))}
    </Card>
  );
}
