import { Figure } from '../../../components/Figure';
import { HeroCard } from '../../../components/HeroCard';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';

export interface ResultText {
  label: string;
  value: string;
  /** The period that `value` belongs to. */
  period: string;
  message: string;
}

/** Every state has the same four parts, so the fields below stay in place while the user types. */
export function ResultCard({ label, value, period, message }: ResultText) {
  return (
    <HeroCard className="gap-1">
      <Text color="on-brand-muted">{label}</Text>
      <Figure value={value} color="on-brand" />
      <Text variant="footnote" color="on-brand-muted">
        {message}
      </Text>
      <Pill accent="onBrand" icon="calendar-outline" label={period} className="mt-2 self-start" />
    </HeroCard>
  );
}
