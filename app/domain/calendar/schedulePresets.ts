import {
  addDays,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  type IsoDate,
  SATURDAY_INDEX,
  toDayIndex,
} from '../../utils/isoDate';
import {
  createWeeklySchedule,
  getCycleWorkload,
  toCycle,
  type Workload,
  type WorkSchedule,
} from './workSchedule';

export type RotatingSchedule = WorkSchedule & { type: 'rotating' };

/** The Monday to Friday presets, by their Saturday workload. */
const WEEKLY_PRESETS = { weekdays: 'off', saturdayFull: 'full', saturdayHalf: 'half' } as const;
const WEEKLY_PRESET_NAMES = ['weekdays', 'saturdayFull', 'saturdayHalf'] as const;

export const SCHEDULE_KINDS = [...WEEKLY_PRESET_NAMES, 'custom', 'rotating'] as const;
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

export const ROTATION_PRESETS = ['fourOnTwoOff', 'twoOnTwoOff', 'alternateSaturdays'] as const;
export type RotationPreset = (typeof ROTATION_PRESETS)[number];

const getWeekCycle = (saturday: Workload) => toCycle(createWeeklySchedule(saturday)).cycle;

const ROTATION_CYCLES: Record<RotationPreset, Workload[]> = {
  fourOnTwoOff: ['full', 'full', 'full', 'full', 'off', 'off'],
  twoOnTwoOff: ['full', 'full', 'off', 'off'],
  alternateSaturdays: [...getWeekCycle('full'), ...getWeekCycle('off')],
};

function areCyclesEqual(first: readonly Workload[], second: readonly Workload[]): boolean {
  return first.join() === second.join();
}

export function createPresetSchedule(preset: keyof typeof WEEKLY_PRESETS) {
  return createWeeklySchedule(WEEKLY_PRESETS[preset]);
}

export function getScheduleKind(schedule: WorkSchedule): ScheduleKind {
  if (schedule.type === 'rotating') return 'rotating';
  const { cycle } = toCycle(schedule);
  return (
    WEEKLY_PRESET_NAMES.find((name) => areCyclesEqual(cycle, getWeekCycle(WEEKLY_PRESETS[name]))) ??
    'custom'
  );
}

/** Returns the first two Saturdays on or after `date`. */
export function listNextSaturdays(date: IsoDate): [IsoDate, IsoDate] {
  const offset =
    (SATURDAY_INDEX - getWeekdayIndex(toDayIndex(date)) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return [addDays(date, offset), addDays(date, offset + DAYS_PER_WEEK)];
}

/** The cycle starts on `startDate`; for `alternateSaturdays`, the first Saturday from it is worked. */
export function createRotation(preset: RotationPreset, startDate: IsoDate): RotatingSchedule {
  const anchorDate =
    preset === 'alternateSaturdays'
      ? addDays(listNextSaturdays(startDate)[0], -SATURDAY_INDEX)
      : startDate;
  return { type: 'rotating', anchorDate, cycle: ROTATION_CYCLES[preset] };
}

/** Returns `null` for a custom cycle. `alternateSaturdays` matches only with a Monday anchor. */
export function findRotationPreset({ anchorDate, cycle }: RotatingSchedule): RotationPreset | null {
  return (
    ROTATION_PRESETS.find(
      (preset) =>
        areCyclesEqual(cycle, ROTATION_CYCLES[preset]) &&
        createRotation(preset, anchorDate).anchorDate === anchorDate,
    ) ?? null
  );
}

/** Truncates `cycle` to `length`, or pads it with days off. */
export function resizeCycle(cycle: readonly Workload[], length: number): Workload[] {
  return Array.from({ length }, (_, index) => cycle[index] ?? 'off');
}

/** Returns the workload that `schedule` alone gives `date`, ignoring holidays. */
export function getScheduledWorkload(schedule: WorkSchedule, date: IsoDate): Workload {
  const { anchorDate, cycle } = toCycle(schedule);
  return getCycleWorkload(cycle, toDayIndex(date) - toDayIndex(anchorDate));
}
