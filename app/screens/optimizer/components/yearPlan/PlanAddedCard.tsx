import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { useOpenMyLeave } from '../../hooks/useOpenMyLeave';

interface PlanAddedCardProps {
  breakCount: number;
  onPlanAgain(): void;
}

/** Replaces the plan's inputs once the plan is in My Leave. */
export function PlanAddedCard({ breakCount, onPlanAgain }: PlanAddedCardProps) {
  const { t } = useLocalizer();
  const openMyLeave = useOpenMyLeave();
  return (
    <Card padding="rows">
      <ListRow
        icon="checkmark-circle"
        accent="green"
        title={t('yearPlan.added.title')}
        subtitle={t('yearPlan.added.message', { count: breakCount })}
      />
      <View className="flex-row flex-wrap gap-2 pb-3">
        <Button
          size="small"
          className="grow"
          label={t('optimizer.detail.openMyLeave')}
          onPress={openMyLeave}
        />
        <Button
          size="small"
          className="grow"
          variant="secondary"
          label={t('yearPlan.added.planAgain')}
          onPress={onPlanAgain}
        />
      </View>
    </Card>
  );
}
