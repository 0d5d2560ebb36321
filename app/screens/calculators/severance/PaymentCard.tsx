import { View } from 'react-native';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Accent } from '../../../context/themeTokens';
import type { Payment } from '../../../domain/payroll/terminationPay';
import { DeductionRows } from '../components/DeductionRows';

interface PaymentCardProps {
  icon: IconName;
  accent: Accent;
  title: string;
  /** How the payment is calculated, or why it is not owed. */
  subtitle: string;
  payment: Payment | null;
}

export function PaymentCard({ payment, accent, ...rowProps }: PaymentCardProps) {
  const { t } = useLocalizer();
  return (
    <Card padding="rows">
      <ListRow {...rowProps} accent={payment ? accent : 'gray'} />
      {payment && (
        <View className="pb-2">
          <DeductionRows
            grossKurus={payment.grossKurus}
            deductions={[
              { label: t('calculators.lines.premiums'), kurus: payment.premiumsKurus },
              { label: t('calculators.lines.incomeTax'), kurus: payment.incomeTaxKurus },
              { label: t('calculators.lines.stampDuty'), kurus: payment.stampDutyKurus },
            ].filter(({ kurus }) => kurus > 0)}
            netKurus={payment.netKurus}
          />
        </View>
      )}
    </Card>
  );
}
