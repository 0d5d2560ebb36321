import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { increaseByPercent } from '../../../domain/kurusArithmetic';

interface RaiseComparisonCardProps {
  raisePercent: number;
  inflationPercent: number;
  oldKurus: number | null;
  newKurus: number | null;
}

export function RaiseComparisonCard({
  raisePercent,
  inflationPercent,
  oldKurus,
  newKurus,
}: RaiseComparisonCardProps) {
  const { t, formatMoney, formatPercent } = useLocalizer();
  const fullBarPercent = Math.max(raisePercent, inflationPercent, 1);
  const bars = [
    { label: t('calculators.raise.raiseBar'), percent: raisePercent, color: 'blue' },
    { label: t('calculators.raise.inflationBar'), percent: inflationPercent, color: 'amber' },
  ] as const;
  const breakEvenKurus = oldKurus === null ? null : increaseByPercent(oldKurus, inflationPercent);

  return (
    <Card title={t('calculators.raise.comparison')} className="gap-1">
      {bars.map(({ label, percent, color }) => (
        <View key={color} className="pb-1">
          <ValueRow spacing="compact" label={label} value={formatPercent(percent)} />
          <ProgressBar progress={Math.max(0, percent) / fullBarPercent} color={color} />
        </View>
      ))}
      {breakEvenKurus !== null && newKurus !== null && (
        <View className="-mb-1 pt-1">
          <ValueRow
            spacing="compact"
            label={t('calculators.raise.breakEven')}
            value={formatMoney(breakEvenKurus, 'kurus')}
          />
          <ValueRow
            isTotal
            spacing="compact"
            label={t(`calculators.raise.${newKurus < breakEvenKurus ? 'shortfall' : 'surplus'}`)}
            value={formatMoney(Math.abs(newKurus - breakEvenKurus), 'kurus')}
            color={newKurus < breakEvenKurus ? 'danger' : 'green-strong'}
          />
        </View>
      )}
    </Card>
  );
}
