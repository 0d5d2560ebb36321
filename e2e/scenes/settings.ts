import { LIMITS } from '../../app/domain/limits';
import { addDays } from '../../app/utils/isoDate';
import type { PreviewParameters } from '../support/preview';
import type { Scene } from '../support/scenes';

function createScene(
  name: string,
  screen: string,
  { prepare, ...parameters }: { prepare?: Scene['prepare'] } & PreviewParameters = {},
): Scene {
  return {
    name: `settings-${name}`,
    parameters: { profile: 'sample', screen, ...parameters },
    prepare,
  };
}

const employerPolicy = {
  countsSaturdayAsLeave: true,
  countsEveAsFullDay: false,
  worksOnPublicHolidays: true,
  contractualLeaveDays: 22,
};

export const scenes: Scene[] = [
  createScene('main', 'Settings'),
  createScene('large', 'Settings', { profile: 'large', data: { employerPolicy } }),
  createScene('theme', 'Settings', {
    profile: 'empty',
    prepare: ({ t, press }) => press(t('settings.theme.title')),
  }),
  createScene('profile', 'ProfileSettings'),
  createScene('dates-restart', 'EmploymentDatesSettings', {
    prepare: ({ t, pickDate }) => pickDate(t('settings.dates.hireDate'), '2026-06-01'),
  }),
  createScene('schedule-custom', 'ScheduleSettings', {
    prepare: ({ t, press }) => press(t('settings.schedule.kinds.custom.label'), 'radio'),
  }),
  createScene('schedule-saturdays', 'ScheduleSettings', {
    async prepare({ t, press }) {
      await press(t('settings.schedule.kinds.rotating.label'), 'radio');
      await press(t('settings.schedule.presets.alternateSaturdays'), 'radio');
    },
  }),
  createScene('schedule-error', 'ScheduleSettings', {
    async prepare({ t, press, selectOption }) {
      await press(t('settings.schedule.kinds.rotating.label'), 'radio');
      await selectOption(t('settings.schedule.cycleLength'), t('common.dayCount', { count: 2 }));
      for (const day of [1, 2]) {
        for (const workload of [
          t('settings.schedule.workloads.full'),
          t('settings.schedule.workloads.half'),
        ])
          await press(t('settings.schedule.cycleDay', { day, workload }));
      }
    },
  }),
  createScene('payday', 'PaydaySettings', {
    prepare: ({ t, press }) => press(t('settings.payday.lastWorking'), 'radio'),
  }),
  createScene('salary', 'SalarySettings', { profile: 'large' }),
  createScene('employer', 'EmployerSettings', { data: { employerPolicy } }),
  createScene('marked-empty', 'MarkedDates', { params: { list: 'blockedDates' } }),
  createScene('marked-limit', 'MarkedDates', {
    params: { list: 'companyDaysOff' },
    data: {
      companyDaysOff: [
        '2026-12-31',
        '2027-03-12',
        '2027-05-20',
        '2027-05-21',
        '2027-12-31',
        '2028-01-01',
      ],
    },
    async prepare({ t, press, pickDate }) {
      await pickDate(t('settings.markedDates.start'), '2028-02-01');
      await pickDate(t('settings.markedDates.end'), addDays('2028-02-01', LIMITS.markedDateCount));
      await press(t('settings.markedDates.add'));
    },
  }),
];
