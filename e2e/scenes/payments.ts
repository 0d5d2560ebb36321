import { createReminder, createSampleProfile } from '../../dev/sampleProfiles';
import type { Scene } from '../support/scenes';

const LIST = { profile: 'sample', screen: 'Payments' };
const FORM = { profile: 'sample', screen: 'ReminderForm' };
const PLANNER = { profile: 'sample', screen: 'CardDayPlanner' };

const REMINDERS_IN_EVERY_STATUS = [
  createReminder({ dueDay: 10, amountKurus: 1_840_000 }),
  createReminder({ dueDay: 11, kind: 'bill', label: 'Doğal gaz' }),
  createReminder({
    dueDay: 20,
    kind: 'rent',
    label: 'Kira',
    amountKurus: 2_700_000,
    paidThroughMonth: '2027-01',
  }),
  createReminder({ dueDay: 22, kind: 'bill', label: 'Spor salonu', isActive: false }),
  createReminder({ dueDay: 25, kind: 'loan', label: 'İhtiyaç kredisi', lastMonth: '2026-11' }),
];

export const scenes: Scene[] = [
  { name: 'payments-list', parameters: LIST },
  { name: 'payments-empty', parameters: { ...LIST, profile: 'empty' } },
  { name: 'payments-large', parameters: { ...LIST, profile: 'large' } },
  {
    name: 'payments-statuses',
    parameters: { ...LIST, data: { paymentReminders: REMINDERS_IN_EVERY_STATUS } },
  },
  {
    name: 'payments-denied-no-payday',
    parameters: {
      ...LIST,
      profile: 'empty',
      notifications: 'denied',
      data: { paymentReminders: [createReminder({ dueDay: 12 })] },
    },
  },
  { name: 'payments-permission-prompt', parameters: { ...LIST, notifications: 'undetermined' } },
  {
    name: 'payments-scheduling-failure',
    parameters: { ...LIST, notifications: 'rejectsScheduling' },
  },
  { name: 'payments-actions', parameters: LIST, prepare: ({ press }) => press('Taşıt kredisi') },
  { name: 'payments-form-new', parameters: FORM },
  {
    name: 'payments-form-due-tomorrow',
    parameters: FORM,
    prepare: ({ t, typeText }) => typeText(t('payments.form.dueDay'), '11'),
  },
  { name: 'payments-form-loan', parameters: { ...FORM, params: { reminderId: 'reminder-25' } } },
  {
    name: 'payments-form-error',
    parameters: FORM,
    async prepare({ t, typeText, press }) {
      await typeText(t('payments.form.label'), '');
      await typeText(t('payments.form.dueDay'), '32');
      await typeText(t('payments.form.offsetDays'), '15');
      await press(t('common.save'));
    },
  },
  { name: 'payments-planner', parameters: PLANNER },
  {
    name: 'payments-planner-comparison',
    parameters: {
      ...PLANNER,
      data: { profile: { ...createSampleProfile().profile, paydayRule: { type: 'lastWorking' } } },
    },
    prepare: ({ t, typeText }) => typeText(t('payments.planner.currentDay'), '26'),
  },
  { name: 'payments-planner-no-payday', parameters: { ...PLANNER, profile: 'empty' } },
  {
    name: 'payments-home-due-today',
    parameters: {
      profile: 'sample',
      notifications: 'denied',
      data: { paymentReminders: REMINDERS_IN_EVERY_STATUS },
    },
  },
];
