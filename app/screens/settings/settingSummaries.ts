import { type EmployerPolicy, POLICY_SWITCHES } from '../../domain/calendar/employerPolicy';
import { findRotationPreset, getScheduleKind } from '../../domain/calendar/schedulePresets';
import { toCycle, type WorkSchedule } from '../../domain/calendar/workSchedule';
import type { PaydayRule } from '../../domain/payday/payday';
import type { Profile } from '../../domain/profile/profile';
import type { Localizer } from '../../i18n/localizer';

// Each function returns the current value of a setting, for its row's subtitle.

export function describeProfile({ t }: Localizer, profile: Profile): string {
  return (
    [profile.fullName, profile.jobTitle, profile.employer].filter(Boolean).join(' · ') ||
    t('common.notSet')
  );
}

export function describeDates({ t, formatDate }: Localizer, { hireDate, birthDate }: Profile) {
  const lines = [
    hireDate && t('settings.dates.hireSummary', { date: formatDate(hireDate) }),
    birthDate && t('settings.dates.birthSummary', { date: formatDate(birthDate) }),
  ];
  return lines.filter(Boolean).join('\n') || t('common.notSet');
}

export function describeSchedule({ t, getWeekdayName }: Localizer, schedule: WorkSchedule): string {
  if (schedule.type === 'rotating') {
    const preset = findRotationPreset(schedule);
    return preset
      ? t(`settings.schedule.presets.${preset}`)
      : t('settings.schedule.cycleSummary', { count: schedule.cycle.length });
  }
  const kind = getScheduleKind(schedule);
  if (kind !== 'custom') return t(`settings.schedule.kinds.${kind}.label`);
  return toCycle(schedule)
    .cycle.flatMap((workload, weekdayIndex) => {
      const weekday = getWeekdayName(weekdayIndex, 'short');
      if (workload === 'off') return [];
      return workload === 'half' ? t('settings.schedule.halfDay', { weekday }) : weekday;
    })
    .join(', ');
}

export function describePaydayRule({ t }: Localizer, rule: PaydayRule | null): string {
  if (rule === null) return t('common.notSet');
  return rule.type === 'day'
    ? t('settings.payday.dayOfMonth', { day: rule.day })
    : t('settings.payday.lastWorking');
}

export function describeEmployerPolicy({ t }: Localizer, policy: EmployerPolicy): string {
  const count = policy.contractualLeaveDays;
  const lines = [
    ...POLICY_SWITCHES.map((name) => policy[name] && t(`settings.employer.${name}.title`)),
    count !== null && t('settings.employer.contractualSummary', { count }),
  ];
  return lines.filter(Boolean).join('\n') || t('settings.employer.defaultSummary');
}
