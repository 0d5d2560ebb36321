import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Workload } from '../../../domain/calendar/workSchedule';
import { GridCell, useTouchColumnCount } from './GridCell';
import { WorkloadLegend, WorkloadTile } from './WorkloadTile';

const NEXT_WORKLOADS: Record<Workload, Workload> = { off: 'full', full: 'half', half: 'off' };

interface CycleGridProps {
  cycle: readonly Workload[];
  onChange(cycle: Workload[]): void;
}

/** The days of a cycle. A tap gives a day its next workload. */
export function CycleGrid({ cycle, onChange }: CycleGridProps) {
  const { t } = useLocalizer();
  const columnCount = useTouchColumnCount();

  function advanceWorkload(cycleIndex: number) {
    onChange(
      cycle.map((workload, index) => (index === cycleIndex ? NEXT_WORKLOADS[workload] : workload)),
    );
  }

  return (
    <View className="gap-1.5">
      <Text variant="footnote" weight="medium" color="muted">
        {t('settings.schedule.cycleHint')}
      </Text>
      <View className="-mx-1 flex-row flex-wrap">
        {cycle.map((workload, cycleIndex) => (
          <GridCell key={cycleIndex} columnCount={columnCount}>
            <Touchable
              aria-label={t('settings.schedule.cycleDay', {
                day: cycleIndex + 1,
                workload: t(`settings.schedule.workloads.${workload}`),
              })}
              hasHaptic
              onPress={() => advanceWorkload(cycleIndex)}
            >
              <WorkloadTile dayNumber={cycleIndex + 1} workload={workload} />
            </Touchable>
          </GridCell>
        ))}
      </View>
      <WorkloadLegend />
    </View>
  );
}
