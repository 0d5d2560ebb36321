import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Figure } from '../../../../components/Figure';
import { HeroCard } from '../../../../components/HeroCard';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useLocalizer } from '../../../../context/LocalizerContext';
import type { YearPlan } from '../../../../domain/optimizer/yearPlan';

export function PlanHero({ plan, year }: { plan: YearPlan; year: number }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { opportunities } = plan;
  const longestDays = Math.max(...opportunities.map(({ daysOff }) => daysOff));
  return (
    <HeroCard className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <Text color="on-brand-muted">{t('optimizer.withLeave', { count: plan.leaveDays })}</Text>
        <Figure
          color="on-brand"
          value={String(plan.daysOff)}
          unit={t('optimizer.daysOffUnit', { count: plan.daysOff })}
        />
        <Text variant="footnote" color="on-brand-muted">
          {t('yearPlan.summary', {
            count: opportunities.length,
            longest: t('common.dayCount', { count: longestDays }),
          })}
        </Text>
      </View>
      <IconButton
        icon="share-outline"
        variant="onBrand"
        label={t('yearPlan.share')}
        onPress={() => navigation.navigate('StoryImage', { opportunities, planYear: year })}
      />
    </HeroCard>
  );
}
