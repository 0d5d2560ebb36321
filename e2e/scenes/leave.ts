import {
  createCorrectedTracking,
  createLeaveRecord,
  createSampleProfile,
} from '../../dev/sampleProfiles';
import type { Preview } from '../support/preview';
import type { Scene } from '../support/scenes';

const { profile, employerPolicy, leaveRecords } = createSampleProfile();
const SAVED_RECORD_FORM = {
  profile: 'sample',
  screen: 'LeaveForm',
  params: { recordId: 'leave-2027-02-04' },
};
const NEW_RECORD_FORM = { profile: 'sample', screen: 'LeaveForm' };

const MIXED_RECORDS = [
  createLeaveRecord({ start: '2027-07-05', end: '2027-08-13', days: 29 }),
  createLeaveRecord({ start: '2027-04-12', end: '2027-04-14', days: 3, status: 'cancelled' }),
  createLeaveRecord({ start: '2026-11-16', end: '2026-11-20', days: 5 }),
  createLeaveRecord({ start: '2026-11-19', end: '2026-11-22', days: 4, type: 'sick' }),
  createLeaveRecord({
    start: '2026-10-05',
    end: '2026-10-07',
    days: 3,
    type: 'excuse',
    excuseReason: 'marriage',
  }),
  createLeaveRecord({ start: '2026-07-27', end: '2026-08-07', days: 10 }),
];

async function pickRange({ t, pickDate }: Preview, start: string, end: string) {
  await pickDate(t('leave.form.start'), start);
  await pickDate(t('leave.form.end'), end);
}

export const scenes: Scene[] = [
  { name: 'leave-list', parameters: { profile: 'sample', screen: 'MyLeave' } },
  { name: 'leave-list-empty', parameters: { profile: 'empty', screen: 'MyLeave' } },
  {
    name: 'leave-list-full-balance',
    parameters: { profile: 'empty', screen: 'MyLeave', data: { profile } },
  },
  { name: 'leave-list-large', parameters: { profile: 'large', screen: 'MyLeave' } },
  {
    name: 'leave-list-first-year',
    parameters: {
      profile: 'empty',
      screen: 'MyLeave',
      data: { profile: { ...profile, hireDate: '2026-05-04' } },
    },
  },
  {
    name: 'leave-list-negative',
    parameters: {
      profile: 'sample',
      screen: 'MyLeave',
      data: {
        leaveRecords: MIXED_RECORDS,
        leaveTracking: createCorrectedTracking('2026-09-05', -2.5),
      },
    },
  },
  {
    name: 'leave-list-empty-filter',
    parameters: { profile: 'sample', screen: 'MyLeave' },
    prepare: ({ t, press }) => press(t('leave.list.filters.unpaid'), 'radio'),
  },
  {
    name: 'leave-form-new',
    parameters: NEW_RECORD_FORM,
    prepare: (preview) => pickRange(preview, '2027-05-14', '2027-05-20'),
  },
  {
    name: 'leave-form-overdraft',
    parameters: NEW_RECORD_FORM,
    prepare: (preview) => pickRange(preview, '2027-10-18', '2027-11-19'),
  },
  {
    name: 'leave-form-error',
    parameters: NEW_RECORD_FORM,
    prepare: (preview) => pickRange(preview, '2027-02-01', '2027-02-04'),
  },
  {
    name: 'leave-form-excuse',
    parameters: NEW_RECORD_FORM,
    async prepare({ t, selectOption }) {
      await selectOption(t('leave.form.type'), t('leave.types.excuse'));
      await selectOption(t('leave.form.excuseReason'), t('leave.excuseReasons.paternity'));
    },
  },
  {
    name: 'leave-form-hourly',
    parameters: { ...SAVED_RECORD_FORM, params: { recordId: 'leave-2026-12-17' } },
  },
  {
    name: 'leave-form-calendar-denied',
    parameters: { ...SAVED_RECORD_FORM, calendar: 'denied' },
    prepare: ({ t, press }) => press(t('calendarEvents.save')),
  },
  {
    name: 'leave-form-cancelled',
    parameters: {
      ...SAVED_RECORD_FORM,
      params: { recordId: 'leave-2027-04-12' },
      data: { leaveRecords: MIXED_RECORDS },
    },
  },
  {
    name: 'leave-form-recount',
    parameters: {
      ...SAVED_RECORD_FORM,
      data: {
        companyDaysOff: ['2027-02-04'],
        employerPolicy: { ...employerPolicy, countsSaturdayAsLeave: true },
        leaveRecords: [...leaveRecords, createLeaveRecord({ start: '2027-02-08' })],
      },
    },
  },
  {
    name: 'leave-form-delete',
    parameters: SAVED_RECORD_FORM,
    prepare: ({ t, press }) => press(t('leave.form.deleteLeave')),
  },
  {
    name: 'leave-explanation',
    parameters: {
      profile: 'sample',
      screen: 'BalanceExplanation',
      data: {
        leaveRecords: MIXED_RECORDS,
        leaveTracking: createCorrectedTracking('2025-01-15', 4),
      },
    },
  },
  {
    name: 'leave-correction',
    parameters: { profile: 'sample', screen: 'BalanceCorrection' },
    prepare: ({ t, typeText }) => typeText(t('leave.correction.reportedDays'), '18,5'),
  },
];
