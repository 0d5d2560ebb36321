import { View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/Text';

interface PreviewCardProps {
  label: string;
  value: string;
  unit?: string;
  detail: string;
  note?: string;
}

/** The figure that results from a form's input. */
export function PreviewCard({ label, value, unit, detail, note }: PreviewCardProps) {
  return (
    <HeroCard>
      <View aria-live="polite" className="gap-0.5">
        <Text color="on-brand-muted">{label}</Text>
        <Figure value={value} unit={unit} size="amount" color="on-brand" />
        <Text weight="semibold" color="on-brand">
          {detail}
        </Text>
        {note !== undefined && (
          <Text variant="footnote" color="on-brand-muted" className="pt-1">
            {note}
          </Text>
        )}
      </View>
    </HeroCard>
  );
}
