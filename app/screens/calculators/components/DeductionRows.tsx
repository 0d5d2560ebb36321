import { View } from 'react-native';
import { Divider } from '../../../components/DividedList';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';

export interface Deduction {
  label: string;
  kurus: number;
}

interface DeductionRowsProps {
  grossKurus: number;
  deductions: readonly Deduction[];
  netKurus: number;
}

/** A gross amount, its deductions and the net that they leave. */
export function DeductionRows({ grossKurus, deductions, netKurus }: DeductionRowsProps) {
  const { t, formatMoney } = useLocalizer();
  return (
    <View>
      <ValueRow
        spacing="compact"
        label={t('calculators.lines.gross')}
        value={formatMoney(grossKurus, 'kurus')}
      />
      {deductions.map(({ label, kurus }) => (
        <ValueRow
          key={label}
          spacing="compact"
          label={label}
          value={formatMoney(-kurus, 'kurus')}
        />
      ))}
      <View className="py-1.5">
        <Divider />
      </View>
      <ValueRow
        isTotal
        spacing="compact"
        label={t('calculators.lines.net')}
        value={formatMoney(netKurus, 'kurus')}
      />
    </View>
  );
}
