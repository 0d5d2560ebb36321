import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createWorkCalendar } from '../../domain/calendar/workCalendar';
import { createWeeklySchedule } from '../../domain/calendar/workSchedule';
import { createLeaveRequest } from '../../domain/letter/leaveRequest';
import { createLocalizer } from '../../i18n/localizer';
import { createLetterHtml } from './letterHtml';

const calendar = createWorkCalendar({ schedule: createWeeklySchedule('off') });
const APPLICANT = { fullName: 'Örnek Çalışan', jobTitle: 'Uzman', employer: 'Örnek A.Ş.' };

function createHtml(fields = {}, applicant = {}) {
  return createLetterHtml(createLocalizer('tr'), {
    request: createLeaveRequest(
      calendar,
      [],
      createLeaveRecord({ start: '2027-06-07', ...fields }),
    ),
    applicant: { ...APPLICANT, ...applicant },
    date: '2027-01-10',
  });
}

test.each([
  [
    'annual leave',
    { end: '2027-06-11', days: 5 },
    '7 Haziran 2027 – 11 Haziran 2027 tarihleri arasında (bu tarihler dâhil) 5 gün süreyle yıllık ücretli izinli',
  ],
  ['half a day', { days: 0.5 }, '7 Haziran 2027 tarihinde yarım gün süreyle yıllık'],
  ['unpaid leave', { type: 'unpaid' }, '1 gün süreyle ücretsiz izinli sayılmamı'],
  ['sick leave', { type: 'sick' }, '1 gün süreyle istirahat raporum bulunmaktadır'],
  [
    'excuse leave',
    { type: 'excuse', excuseReason: 'marriage' },
    'Evliliğim nedeniyle, 7 Haziran 2027 tarihinde 1 gün süreyle mazeret izinli',
  ],
  [
    'hourly leave',
    { type: 'hourly', hours: 2.5, days: 1 / 3 },
    'tarihinde 2,5 saat süreyle izinli',
  ],
  [
    'more hours than one day holds',
    { type: 'hourly', hours: 15, days: 2 },
    '7 Haziran 2027 tarihinden başlayarak 15 saat',
  ],
])('the request is worded for %s', (_, fields, expected) => {
  expect(createHtml(fields)).toContain(expected);
});

test('the return date has its weekday', () => {
  expect(createHtml()).toContain('<th>İşe dönüş tarihi</th><td>8 Haziran 2027, Salı</td>');
});

test('part of a day has a blank for the hours', () => {
  expect(createHtml({ days: 0.5 })).toContain('<th>İzin saatleri</th>');
});

test('a request has an approval block', () => {
  expect(createHtml()).toContain('İşveren Onayı');
});

test('sick leave asks for no approval', () => {
  expect(createHtml({ type: 'sick' })).not.toContain('İşveren Onayı');
});

test('the private note stays out of the letter', () => {
  expect(createHtml({ note: 'İş görüşmesi' })).not.toContain('İş görüşmesi');
});

test.each(['fullName', 'jobTitle', 'employer'])('markup in %s is escaped', (field) => {
  const html = createHtml({}, { [field]: "<b>O'Neil & Işık</b>" });
  expect(html).toContain("&#60;b&#62;O'Neil &#38; Işık&#60;/b&#62;");
  expect(html).not.toContain('<b>');
});

test('a missing detail prints as a blank line', () => {
  expect(createHtml({}, { jobTitle: null })).toContain('İş yerinizde ……………………………… olarak');
});
