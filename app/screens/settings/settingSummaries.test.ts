import { DEFAULT_EMPLOYER_POLICY } from '../../domain/calendar/employerPolicy';
import { createRotation } from '../../domain/calendar/schedulePresets';
import { createWeeklySchedule } from '../../domain/calendar/workSchedule';
import { createLocalizer } from '../../i18n/localizer';
import { describeEmployerPolicy, describeSchedule } from './settingSummaries';

const localizer = createLocalizer('en');

test('describes a custom week by its working days', () => {
  const weekPattern = { ...createWeeklySchedule('half').weekPattern, mon: 'off', tue: 'off' };
  expect(describeSchedule(localizer, { type: 'weekly', weekPattern })).toBe(
    'Wed, Thu, Fri, Sat (half)',
  );
});

test('describes a preset rotation by its name', () => {
  expect(describeSchedule(localizer, createRotation('twoOnTwoOff', '2027-01-10'))).toBe(
    '2 on, 2 off',
  );
});

test('describes a custom rotation by its length', () => {
  const schedule = { type: 'rotating', anchorDate: '2027-01-10', cycle: ['full', 'off', 'off'] };
  expect(describeSchedule(localizer, schedule)).toBe('3-day cycle');
});

test('lists the employer rules that are on', () => {
  const policy = { ...DEFAULT_EMPLOYER_POLICY, countsEveAsFullDay: true, contractualLeaveDays: 22 };
  expect(describeEmployerPolicy(localizer, policy)).toBe(
    'An eve costs a full day\n22 days by contract',
  );
});
