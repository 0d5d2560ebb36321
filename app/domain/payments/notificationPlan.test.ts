import fc from 'fast-check';
import { createReminder } from '../../../dev/sampleProfiles';
import { addDays, toIstanbulInstant } from '../../utils/isoDate';
import { getNextNotification, planNotifications } from './notificationPlan';

const NOW = toIstanbulInstant('2027-01-10', 10);
const PAYDAY_15 = { type: 'day', day: 15 };

function listPlannedDates(reminders, { now = NOW, summaryPaydayRule = null } = {}) {
  return planNotifications({ reminders, summaryPaydayRule, now }).map(({ date }) => date);
}

const SIX_REMINDERS = [28, 5, 20, 15, 25, 13].map((dueDay) => createReminder({ dueDay }));

describe('a reminder', () => {
  test.each([
    [31, 2, '2027-02-01', '2027-02-26'],
    [31, 2, '2028-02-01', '2028-02-27'],
    [1, 3, '2027-02-02', '2027-02-26'],
    [15, 0, '2027-01-10', '2027-01-15'],
    [5, 14, '2027-12-10', '2027-12-22'],
  ])(
    'with due day %i and offset %i, on %s, next fires on %s',
    (dueDay, offsetDays, today, date) => {
      const reminder = createReminder({ dueDay, offsetDays });
      expect(getNextNotification(reminder, toIstanbulInstant(today, 10))).toMatchObject({
        date,
        hour: 9,
      });
    },
  );

  test('still fires today at 08:59 in Istanbul', () => {
    const now = new Date('2027-01-10T05:59:00Z');
    expect(getNextNotification(createReminder({ dueDay: 12 }), now).date).toBe('2027-01-10');
  });

  test('moves to the next month at 09:00 in Istanbul', () => {
    const now = new Date('2027-01-10T06:00:00Z');
    expect(getNextNotification(createReminder({ dueDay: 12 }), now).date).toBe('2027-02-10');
  });

  test('is planned for 12 months', () => {
    const dates = listPlannedDates([createReminder({ dueDay: 20 })]);
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([12, '2027-01-18', '2027-12-18']);
  });

  test('has no notification while paused', () => {
    expect(getNextNotification(createReminder({ dueDay: 20, isActive: false }), NOW)).toBeNull();
  });

  test('skips a paid month', () => {
    const reminder = createReminder({ dueDay: 20, paidThroughMonth: '2027-01' });
    expect(getNextNotification(reminder, NOW).date).toBe('2027-02-18');
  });

  test('skips a paid month whose notification falls in the month before', () => {
    const reminder = createReminder({ dueDay: 1, offsetDays: 3, paidThroughMonth: '2027-02' });
    expect(getNextNotification(reminder, NOW).date).toBe('2027-02-26');
  });

  test('stops after the last month of a loan', () => {
    const loan = createReminder({ dueDay: 20, kind: 'loan', lastMonth: '2027-02' });
    expect(listPlannedDates([loan])).toEqual(['2027-01-18', '2027-02-18']);
  });
});

describe('the pending limit', () => {
  test('6 reminders give 60 notifications', () => {
    expect(listPlannedDates(SIX_REMINDERS)).toHaveLength(60);
  });

  test('the earliest notifications are kept, in order', () => {
    const dates = listPlannedDates(SIX_REMINDERS);
    expect([...dates.slice(0, 3), dates.at(-1)]).toEqual([
      '2027-01-11',
      '2027-01-13',
      '2027-01-18',
      '2027-11-03',
    ]);
  });

  test('payday summaries share the 60 slots', () => {
    const plan = planNotifications({
      reminders: SIX_REMINDERS,
      summaryPaydayRule: PAYDAY_15,
      now: NOW,
    });
    expect([plan.length, plan.filter(({ payment }) => payment === null).length]).toEqual([60, 9]);
  });
});

describe('a payday summary', () => {
  test('fires at 19:00 on the actual payday', () => {
    const now = toIstanbulInstant('2027-08-01', 10);
    const [first] = planNotifications({ reminders: [], summaryPaydayRule: PAYDAY_15, now });
    expect(first).toEqual({ date: '2027-08-13', hour: 19, payment: null });
  });

  test.each([
    [18, '2027-01-15'],
    [19, '2027-02-15'],
  ])('at %i:00 on payday is next on %s', (hour, date) => {
    const now = toIstanbulInstant('2027-01-15', hour);
    expect(listPlannedDates([], { now, summaryPaydayRule: PAYDAY_15 })[0]).toBe(date);
  });

  test('fires twice in a month that holds two paydays', () => {
    const now = toIstanbulInstant('2027-11-20', 10);
    const dates = listPlannedDates([], { now, summaryPaydayRule: { type: 'day', day: 1 } });
    expect(dates.slice(0, 3)).toEqual(['2027-12-01', '2027-12-31', '2028-02-01']);
  });
});

test('the notifications of any reminder are distinct and in the future', () => {
  fc.assert(
    fc.property(
      fc.record({ dueDay: fc.integer({ min: 1, max: 31 }), offsetDays: fc.nat(14) }),
      fc.nat(800),
      fc.nat(23),
      (fields, dayOffset, hour) => {
        const now = toIstanbulInstant(addDays('2027-01-01', dayOffset), hour);
        const dates = listPlannedDates([createReminder(fields)], { now });
        const futureDates = dates.filter((date) => toIstanbulInstant(date, 9) > now);
        expect(dates).toEqual([...new Set(futureDates)]);
      },
    ),
    { seed: 2027 },
  );
});
