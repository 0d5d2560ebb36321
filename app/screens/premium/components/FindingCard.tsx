import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/Text';

interface FindingCardProps extends PropsWithChildren {
  /** The dates that the finding covers. */
  period: string;
  figure: string;

  sentence: string;
}

/** Leads a Premium screen with its finding, as one figure and one sentence. */
export function FindingCard({ period, figure, sentence, children }: FindingCardProps) {
  return (
    <HeroCard>
      <Text variant="footnote" color="on-brand-muted">
        {period}
      </Text>
      <Figure value={figure} color="on-brand" />
      <View aria-live="polite" className="pt-1">
        <Text weight="semibold" color="on-brand">
          {sentence}
        </Text>
      </View>
      {children}
    </HeroCard>
  );
}
