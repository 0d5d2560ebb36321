import { createReminder } from '../../../dev/sampleProfiles';
import { calculateDueTotal } from './duePayments';

const PAYDAY_15 = { type: 'day', day: 15 };

function calculateTotal(fieldsList, { rule = PAYDAY_15, today = '2027-01-10' } = {}) {
  const reminders = fieldsList.map((fields) => createReminder({ amountKurus: 1000, ...fields }));
  return calculateDueTotal(reminders, rule, today);
}

test('the total runs from today to the day before payday', () => {
  expect(calculateTotal([{ dueDay: 9 }, { dueDay: 10 }, { dueDay: 14 }, { dueDay: 15 }])).toEqual({
    cutoffDate: '2027-01-15',
    totalKurus: 2000,
    paymentCount: 2,
    unknownAmountCount: 0,
  });
});

test('on payday the total runs to the next payday', () => {
  expect(calculateTotal([], { today: '2027-01-15' }).cutoffDate).toBe('2027-02-15');
});

test('without a payday the total covers 30 days', () => {
  expect(calculateTotal([], { rule: null }).cutoffDate).toBe('2027-02-09');
});

test('a payment counts twice when a long pay period holds two of its due dates', () => {
  expect(calculateTotal([{ dueDay: 14 }], { today: '2027-08-13' }).totalKurus).toBe(2000);
});

test.each([
  ['paid', { paidThroughMonth: '2027-01' }],
  ['paused', { isActive: false }],
  ['ended', { kind: 'loan', lastMonth: '2026-12' }],
])('a reminder that is %s is left out', (_status, fields) => {
  expect(calculateTotal([{ dueDay: 12, ...fields }]).paymentCount).toBe(0);
});

test('a payment without an amount is counted separately', () => {
  expect(calculateTotal([{ dueDay: 12 }, { dueDay: 13, amountKurus: null }])).toMatchObject({
    totalKurus: 1000,
    unknownAmountCount: 1,
  });
});
