import { createWeeklySchedule } from '../app/domain/calendar/workSchedule';
import { LEAVE_TYPES, type LeaveRecord } from '../app/domain/leave/leaveRecord';
import {
  createLeaveTracking,
  type LeaveTracking,
  setCorrection,
} from '../app/domain/leave/leaveTracking';
import { LIMITS } from '../app/domain/limits';
import { PAYMENT_KINDS, type PaymentReminder } from '../app/domain/payments/paymentReminder';
import type { SalaryEntry } from '../app/domain/salary/salaryEntry';
import { INITIAL_USER_DATA, type UserData } from '../app/domain/userData';
import { addDays } from '../app/utils/isoDate';

// Invented data for the preview and the tests, written for 10 January 2027.

const CREATED_AT = '2026-09-05T09:00:00.000Z';

export function createLeaveRecord(
  fields: Partial<LeaveRecord> & Pick<LeaveRecord, 'start'>,
): LeaveRecord {
  return {
    id: `leave-${fields.start}`,
    type: 'annual',
    end: fields.start,
    hours: null,
    excuseReason: null,
    days: 1,
    status: 'planned',
    note: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** Tracking with a correction that is made on the day on which the hire date is entered. */
export function createCorrectedTracking(enteredOn: string, correctionDays: number): LeaveTracking {
  return setCorrection(createLeaveTracking(enteredOn), correctionDays, enteredOn);
}

export function createSalaryEntry(effectiveDate: string, netKurus: number): SalaryEntry {
  return { id: `salary-${effectiveDate}`, effectiveDate, netKurus, grossKurus: null };
}

export function createReminder(
  fields: Partial<PaymentReminder> & Pick<PaymentReminder, 'dueDay'>,
): PaymentReminder {
  return {
    id: `reminder-${fields.dueDay}`,
    kind: 'card',
    label: 'Kredi kartı',
    offsetDays: 2,
    amountKurus: null,
    isActive: true,
    lastMonth: null,
    paidThroughMonth: null,
    ...fields,
  };
}

/** Onboarding skipped: a Monday to Friday schedule and nothing else. */
export function createEmptyProfile(): UserData {
  return { ...INITIAL_USER_DATA, createdAt: CREATED_AT };
}

export function createSampleProfile(): UserData {
  return {
    ...createEmptyProfile(),
    profile: {
      fullName: 'Örnek Çalışan',
      jobTitle: 'Muhasebe Uzmanı',
      employer: 'Örnek Ticaret A.Ş.',
      hasAnsweredLetterForm: false,
      hireDate: '2019-09-02',
      birthDate: '1993-04-17',
      schedule: createWeeklySchedule('off'),
      paydayRule: { type: 'day', day: 15 },
    },
    leaveTracking: createCorrectedTracking('2026-09-05', 4),
    leaveRecords: [
      createLeaveRecord({ start: '2026-11-16', end: '2026-11-20', days: 5 }),
      createLeaveRecord({ start: '2026-12-17', type: 'hourly', hours: 3, days: 0.4 }),
      createLeaveRecord({
        start: '2027-02-04',
        end: '2027-02-05',
        days: 2,
        note: 'Yarıyıl tatili',
      }),
      createLeaveRecord({ start: '2027-06-11' }),
    ],
    salaryEntries: [
      createSalaryEntry('2019-09-01', 520_000),
      createSalaryEntry('2021-01-01', 680_000),
      createSalaryEntry('2022-01-01', 1_050_000),
      createSalaryEntry('2023-01-01', 1_900_000),
      createSalaryEntry('2023-07-01', 2_500_000),
      createSalaryEntry('2024-01-01', 3_600_000),
      createSalaryEntry('2025-01-01', 4_700_000),
      createSalaryEntry('2026-01-01', 5_800_000),
      createSalaryEntry('2027-01-01', 7_250_000),
    ],
    paymentReminders: [
      createReminder({ dueDay: 12, amountKurus: 1_840_000 }),
      createReminder({ dueDay: 20, kind: 'rent', label: 'Kira', amountKurus: 2_700_000 }),
      createReminder({
        dueDay: 25,
        kind: 'loan',
        label: 'Taşıt kredisi',
        amountKurus: 865_050,
        lastMonth: '2027-10',
      }),
      createReminder({ dueDay: 28, kind: 'bill', label: 'Elektrik' }),
    ],
  };
}

const createList = <Item>(length: number, createItem: (index: number) => Item) =>
  Array.from({ length }, (_, index) => createItem(index));

const createLongText = (phrase: string, length: number) =>
  phrase.repeat(length).slice(0, length).trim();

/** Lists at or just under their limits, with long text and large amounts. */
export function createLargeProfile(
  leaveRecordCount: number = LIMITS.leaveRecordCount - 10,
): UserData {
  const sample = createSampleProfile();
  return {
    ...sample,
    profile: {
      ...sample.profile,
      fullName: createLongText('Çok Uzun Adlı Örnek Çalışan ', LIMITS.nameLength),
      jobTitle: createLongText('Kıdemli İş Geliştirme ve Ürün Müdürü ', LIMITS.nameLength),
      employer: createLongText('Örnek Gıda İnşaat Sanayi ve Ticaret A.Ş. ', LIMITS.nameLength),
      hireDate: '2005-01-03',
      birthDate: '1974-06-01',
    },
    leaveRecords: createList(leaveRecordCount, (index) => {
      const type = LEAVE_TYPES[index % LEAVE_TYPES.length];
      return createLeaveRecord({
        start: addDays('2027-02-01', -4 * index),
        type,
        ...(type === 'hourly' && { hours: 7.5 }),
        ...(type === 'excuse' && { excuseReason: 'other' }),
        note: createLongText('Şehir dışındaki görüşme için alınmış izin. ', LIMITS.noteLength),
      });
    }),
    salaryEntries: createList(LIMITS.salaryEntryCount, (index) =>
      createSalaryEntry(
        addDays('2027-01-01', -6 * index),
        Math.round(9_876_543_210 * 0.994 ** index),
      ),
    ),
    paymentReminders: createList(LIMITS.paymentReminderCount, (index) =>
      createReminder({
        id: `reminder-${index}`,
        kind: PAYMENT_KINDS[index % PAYMENT_KINDS.length],
        label: createLongText(
          `Yazlık evin ${index + 1}. aylık düzenli ödemesi `,
          LIMITS.nameLength,
        ),
        dueDay: (index % 31) + 1,
        amountKurus: 9_876_543_210 - index,
      }),
    ),
  };
}
