import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createCalendar } from '../../../test/createCalendar';
import { calculateSickRefund, indexSickDays } from './sickRefunds';

const NOVEMBER_WEEK = { start: '2026-11-16', end: '2026-11-20', days: 5 };

function calculateRefund(annualLeave, sickLeaves, calendar = createCalendar()) {
  const sickRecords = sickLeaves.map((fields) => createLeaveRecord({ type: 'sick', ...fields }));
  return calculateSickRefund(calendar, indexSickDays(sickRecords), createLeaveRecord(annualLeave));
}

test('refunds the working days inside annual leave', () => {
  const sickLeave = { start: '2026-11-19', end: '2026-11-23', days: 5 };
  expect(calculateRefund(NOVEMBER_WEEK, [sickLeave])).toBe(2);
});

test('refunds a date once when two sick records share it', () => {
  const sickLeaves = [
    { start: '2026-11-17', end: '2026-11-18', days: 2 },
    { start: '2026-11-18', end: '2026-11-19', days: 2 },
  ];
  expect(calculateRefund(NOVEMBER_WEEK, sickLeaves)).toBe(3);
});

test('refunds half a day', () => {
  expect(calculateRefund(NOVEMBER_WEEK, [{ start: '2026-11-17', days: 0.5 }])).toBe(0.5);
});

test('refunds nothing for cancelled sick leave', () => {
  expect(calculateRefund(NOVEMBER_WEEK, [{ start: '2026-11-17', status: 'cancelled' }])).toBe(0);
});

test('refunds no more than the annual record cost', () => {
  const halfDayLeave = { start: '2026-11-17', days: 0.5 };
  expect(calculateRefund(halfDayLeave, [{ start: '2026-11-17', days: 1 }])).toBe(0.5);
});

test('does not refund a trailing Saturday that was never charged', () => {
  const calendar = createCalendar({ employerPolicy: { countsSaturdayAsLeave: true } });
  const annualLeave = { ...NOVEMBER_WEEK, end: '2026-11-21' };
  expect(calculateRefund(annualLeave, [{ start: '2026-11-21', days: 1 }], calendar)).toBe(0);
});
