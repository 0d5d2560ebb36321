import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { RadioList } from '../../../components/RadioList';
import { RowGroup } from '../../../components/RowGroup';
import { useLocalizer } from '../../../context/LocalizerContext';
import {
  createPresetSchedule,
  createRotation,
  getScheduleKind,
  type RotatingSchedule,
  SCHEDULE_KINDS,
  type ScheduleKind,
} from '../../../domain/calendar/schedulePresets';
import {
  hasWorkingDay,
  type WeekPattern,
  type WorkSchedule,
} from '../../../domain/calendar/workSchedule';
import { PolicySwitch } from '../components/PolicySwitch';
import { RotationCard } from '../components/RotationCard';
import { SchedulePreview } from '../components/SchedulePreview';
import { WeekPatternCard } from '../components/WeekPatternCard';
import type { Editor } from './editor';

/** Holds a custom week and a rotation at once, so that changing `kind` loses neither. */
interface ScheduleDraft {
  kind: ScheduleKind;
  weekPattern: WeekPattern;
  rotation: RotatingSchedule;
}

interface ScheduleValues<Schedule> {
  schedule: Schedule;
  countsSaturdayAsLeave: boolean;
  worksOnPublicHolidays: boolean;
}

function toSchedule({ kind, weekPattern, rotation }: ScheduleDraft): WorkSchedule {
  if (kind === 'rotating') return rotation;
  return kind === 'custom' ? { type: 'weekly', weekPattern } : createPresetSchedule(kind);
}

function ScheduleFields() {
  const { t } = useLocalizer();
  const { field, fieldState } = useController<ScheduleValues<ScheduleDraft>, 'schedule'>({
    name: 'schedule',
  });
  const { kind, weekPattern, rotation } = field.value;
  const error = fieldState.error?.message;

  function updateDraft(changes: Partial<ScheduleDraft>) {
    field.onChange({ ...field.value, ...changes });
  }

  return (
    <>
      <Card padding="rows">
        <RadioList
          label={t('settings.schedule.title')}
          options={SCHEDULE_KINDS.map((value) => ({
            value,
            label: t(`settings.schedule.kinds.${value}.label`),
            description: t(`settings.schedule.kinds.${value}.description`),
          }))}
          value={kind}
          onChange={(value) => updateDraft({ kind: value })}
        />
      </Card>
      {kind === 'custom' && (
        <WeekPatternCard
          value={weekPattern}
          error={error}
          onChange={(value) => updateDraft({ weekPattern: value })}
        />
      )}
      {kind === 'rotating' && (
        <>
          <RotationCard
            value={rotation}
            error={error}
            onChange={(value) => updateDraft({ rotation: value })}
          />
          <SchedulePreview schedule={rotation} />
        </>
      )}
      {/* A fully worked Saturday costs a day under either rule. */}
      {kind !== 'saturdayFull' && (
        <RowGroup>
          {kind === 'rotating' && <PolicySwitch name="worksOnPublicHolidays" />}
          <PolicySwitch name="countsSaturdayAsLeave" />
        </RowGroup>
      )}
    </>
  );
}

export const scheduleEditor: Editor<ScheduleValues<ScheduleDraft>, ScheduleValues<WorkSchedule>> = {
  Fields: ScheduleFields,
  validationMode: 'onChange',
  getValues({ userData: { profile, employerPolicy }, today }) {
    const { schedule } = profile;
    return {
      schedule: {
        kind: getScheduleKind(schedule),
        weekPattern: (schedule.type === 'weekly' ? schedule : createPresetSchedule('weekdays'))
          .weekPattern,
        rotation: schedule.type === 'rotating' ? schedule : createRotation('fourOnTwoOff', today),
      },
      countsSaturdayAsLeave: employerPolicy.countsSaturdayAsLeave,
      worksOnPublicHolidays: employerPolicy.worksOnPublicHolidays,
    };
  },
  createSchema: ({ localizer: { t } }) =>
    z.object({
      schedule: z
        .custom<ScheduleDraft>()
        .transform(toSchedule)
        .refine(hasWorkingDay, t('settings.schedule.noWorkingDay')),
      countsSaturdayAsLeave: z.boolean(),
      worksOnPublicHolidays: z.boolean(),
    }),
  applyValues: ({ schedule, countsSaturdayAsLeave, worksOnPublicHolidays }, { userData }) => ({
    profile: { ...userData.profile, schedule },
    employerPolicy: {
      ...userData.employerPolicy,
      countsSaturdayAsLeave,
      // Other schedules hide this switch.
      ...(schedule.type === 'rotating' && { worksOnPublicHolidays }),
    },
  }),
};
