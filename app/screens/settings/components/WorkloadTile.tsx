import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { type Workload, WORKLOADS } from '../../../domain/calendar/workSchedule';

const WORKLOAD_STYLES = {
  full: { backgroundClass: 'bg-blue-soft', color: 'blue-strong', icon: 'ellipse' },
  half: { backgroundClass: 'bg-amber-tint', color: 'amber-strong', icon: 'contrast' },
  off: { backgroundClass: 'bg-gray-tint', color: 'gray-strong', icon: 'ellipse-outline' },
} as const;

interface WorkloadTileProps {
  dayNumber: number;
  workload: Workload;
  isToday?: boolean;
}

/** One day of a cycle or of the preview. The filled, half or empty circle repeats the colour. */
export function WorkloadTile({ dayNumber, workload, isToday }: WorkloadTileProps) {
  const { backgroundClass, color, icon } = WORKLOAD_STYLES[workload];
  return (
    <View
      className={`m-0.5 min-h-11 items-center justify-center rounded-xl border-2 ${backgroundClass} ${isToday ? 'border-primary' : 'border-transparent'}`}
    >
      <Text weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
        {dayNumber}
      </Text>
      <Icon name={icon} size={11} color={color} />
    </View>
  );
}

export function WorkloadLegend() {
  const { t } = useLocalizer();
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {WORKLOADS.map((workload) => (
        <View key={workload} className="flex-row items-center gap-1">
          <Icon
            name={WORKLOAD_STYLES[workload].icon}
            size={11}
            color={WORKLOAD_STYLES[workload].color}
          />
          <Text variant="caption" color="muted">
            {t(`settings.schedule.workloads.${workload}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
