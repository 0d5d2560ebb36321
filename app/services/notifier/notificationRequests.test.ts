import { createReminder } from '../../../dev/sampleProfiles';
import { createLocalizer } from '../../i18n/localizer';
import { createNotificationRequest, isPaydaySummaryId } from './notificationRequests';

function createRequest(fields = {}, language = 'en') {
  const reminder = createReminder({ dueDay: 20, label: 'Rent', amountKurus: 2_700_000, ...fields });
  const payment = { reminder, dueDate: '2027-01-20' };
  return createNotificationRequest(
    { date: '2027-01-18', hour: 9, payment },
    createLocalizer(language),
  );
}

test.each([
  [0, 'Payment is due today.'],
  [1, 'Payment is due tomorrow.'],
  [2, 'Payment is due in 2 days, on 20 January.'],
])('with offset %i the text names the label and no amount', (offsetDays, body) => {
  expect(createRequest({ offsetDays })).toMatchObject({ title: 'Rent', body });
});

test('the id changes with the label', () => {
  expect(createRequest({ label: 'Flat' }).id).not.toBe(createRequest().id);
});

test('the id changes with the language', () => {
  expect(createRequest({}, 'tr').id).not.toBe(createRequest().id);
});

test('the id does not change with the amount', () => {
  expect(createRequest({ amountKurus: 1 }).id).toBe(createRequest().id);
});

test('two reminders with the same text and date have different ids', () => {
  expect(createRequest({ id: 'other' }).id).not.toBe(createRequest().id);
});

test('a reminder is not taken for a payday summary, whatever its id', () => {
  expect(isPaydaySummaryId(createRequest({ id: 'payday-summary' }).id)).toBe(false);
});
