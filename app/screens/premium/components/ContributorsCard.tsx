import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Contribution } from '../../../domain/inflation/personalInflation';

const CONTRIBUTOR_COUNT = 3;

/** `contributions` are sorted, largest first. */
export function ContributorsCard({ contributions }: { contributions: readonly Contribution[] }) {
  const { t, formatNumber, formatPercent, formatSignedPercent } = useLocalizer();
  const largestPoints = contributions[0]?.points ?? 0;
  return (
    <Card title={t('insights.personalInflation.contributors')} className="gap-3">
      {contributions
        .slice(0, CONTRIBUTOR_COUNT)
        .map(({ category, share, changePercent, points }) => (
          <View key={category} accessible className="gap-1">
            <View className="flex-row items-center gap-3">
              <Text weight="semibold" className="flex-1">
                {t(`insights.personalInflation.categories.${category}`)}
              </Text>
              <Text weight="bold" isTabular>
                {t('insights.personalInflation.points', { points: formatNumber(points) })}
              </Text>
            </View>
            <ProgressBar progress={points / largestPoints} color="violet" />
            <Text variant="caption" color="muted">
              {t('insights.personalInflation.contribution', {
                share: formatPercent(share * 100),
                change: formatSignedPercent(changePercent),
              })}
            </Text>
          </View>
        ))}
    </Card>
  );
}
