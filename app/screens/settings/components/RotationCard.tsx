import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { DateField } from '../../../components/form/DateField';
import { FieldError } from '../../../components/form/FieldFrame';
import { SelectField } from '../../../components/form/SelectField';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import {
  createRotation,
  findRotationPreset,
  getScheduledWorkload,
  listNextSaturdays,
  resizeCycle,
  ROTATION_PRESETS,
  type RotatingSchedule,
  type RotationPreset,
} from '../../../domain/calendar/schedulePresets';
import { MAXIMUM_CYCLE_LENGTH, MINIMUM_CYCLE_LENGTH } from '../../../domain/calendar/workSchedule';
import { getYear } from '../../../utils/isoDate';
import { CycleGrid } from './CycleGrid';

const CYCLE_LENGTHS = Array.from(
  { length: MAXIMUM_CYCLE_LENGTH - MINIMUM_CYCLE_LENGTH + 1 },
  (_, index) => MINIMUM_CYCLE_LENGTH + index,
);

interface RotationProps {
  value: RotatingSchedule;
  onChange(rotation: RotatingSchedule): void;
}

/** Replaces the anchor date for alternate Saturdays, whose cycle has to start on a Monday. */
function WorkingSaturdayChips({ value, onChange }: RotationProps) {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const [firstSaturday, secondSaturday] = listNextSaturdays(today);
  const label = t('settings.schedule.workingSaturday');
  return (
    <View>
      <Text variant="footnote" weight="medium" color="muted">
        {label}
      </Text>
      <ChipGroup
        layout="wrap"
        label={label}
        options={[firstSaturday, secondSaturday].map((date) => ({
          value: date,
          label: formatDate(date, { currentYear: getYear(today) }),
        }))}
        value={
          getScheduledWorkload(value, firstSaturday) === 'off' ? secondSaturday : firstSaturday
        }
        onChange={(date) => onChange(createRotation('alternateSaturdays', date))}
      />
    </View>
  );
}

export function RotationCard({ value, onChange, error }: RotationProps & { error?: string }) {
  const { t } = useLocalizer();
  const today = useToday();
  const preset = findRotationPreset(value);

  function selectPreset(nextPreset: RotationPreset | null) {
    if (nextPreset === null || nextPreset === preset) return;
    onChange(
      createRotation(nextPreset, nextPreset === 'alternateSaturdays' ? today : value.anchorDate),
    );
  }

  return (
    <Card title={t('settings.schedule.rotationTitle')} className="gap-3">
      <ChipGroup
        layout="wrap"
        label={t('settings.schedule.presetLabel')}
        options={ROTATION_PRESETS.map((name) => ({
          value: name,
          label: t(`settings.schedule.presets.${name}`),
        }))}
        value={preset}
        onChange={selectPreset}
      />
      {preset === 'alternateSaturdays' ? (
        <WorkingSaturdayChips value={value} onChange={onChange} />
      ) : (
        <DateField
          label={t('settings.schedule.anchorDate')}
          hint={t('settings.schedule.anchorHint')}
          value={value.anchorDate}
          onChange={(anchorDate) => onChange({ ...value, anchorDate })}
        />
      )}
      <SelectField
        label={t('settings.schedule.cycleLength')}
        options={CYCLE_LENGTHS.map((count) => ({
          value: count,
          label: t('common.dayCount', { count }),
        }))}
        value={value.cycle.length}
        onChange={(length) => onChange({ ...value, cycle: resizeCycle(value.cycle, length) })}
      />
      <CycleGrid cycle={value.cycle} onChange={(cycle) => onChange({ ...value, cycle })} />
      {error !== undefined && <FieldError message={error} />}
    </Card>
  );
}
