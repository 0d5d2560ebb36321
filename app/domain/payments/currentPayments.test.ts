import { createReminder } from '../../../dev/sampleProfiles';
import { getCurrentPayment, getPaidThroughMonth, listCurrentPayments } from './currentPayments';

const TODAY = '2027-02-10';

test.each([
  ['due today', { dueDay: 10 }, 'unpaid', '2027-02-10'],
  ['due yesterday', { dueDay: 9 }, 'unpaid', '2027-03-09'],
  ['due on a day that the month lacks', { dueDay: 31 }, 'unpaid', '2027-02-28'],
  ['paid before its due date', { dueDay: 20, paidThroughMonth: '2027-02' }, 'paid', '2027-02-20'],
  [
    'paid and past its due date',
    { dueDay: 5, paidThroughMonth: '2027-02' },
    'unpaid',
    '2027-03-05',
  ],
  ['that is inactive', { dueDay: 20, isActive: false }, 'paused', '2027-02-20'],
  ['before its last instalment', { dueDay: 20, lastMonth: '2027-02' }, 'unpaid', '2027-02-20'],
  ['after its last instalment', { dueDay: 5, lastMonth: '2027-02' }, 'ended', '2027-02-05'],
])('a reminder %s', (_name, fields, status, dueDate) => {
  expect(getCurrentPayment(createReminder(fields), TODAY)).toMatchObject({ status, dueDate });
});

test('payments sort by status, then by due date', () => {
  const reminders = [
    createReminder({ dueDay: 1, lastMonth: '2026-01' }),
    createReminder({ dueDay: 11, isActive: false }),
    createReminder({ dueDay: 12, paidThroughMonth: '2027-02' }),
    createReminder({ dueDay: 5 }),
    createReminder({ dueDay: 25 }),
  ];
  const dueDays = listCurrentPayments(reminders, TODAY).map(({ reminder }) => reminder.dueDay);
  expect(dueDays).toEqual([25, 5, 12, 11, 1]);
});

test.each([
  [true, '2027-03'],
  [false, '2027-02'],
])('a March payment with isPaid %s gives paidThroughMonth %s', (isPaid, month) => {
  const payment = getCurrentPayment(createReminder({ dueDay: 5 }), TODAY);
  expect(getPaidThroughMonth(payment, isPaid)).toBe(month);
});
