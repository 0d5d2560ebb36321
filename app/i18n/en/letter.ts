import type { Translation } from '../translationTypes';
import type { letter as source } from '../tr/letter';

export const letter: Translation<typeof source> = {
  title: 'Leave letter',
  share: 'Share or save',
  previewLabel: 'Letter preview',
  languageLabel: 'Letter language',
  languages: { tr: 'Turkish', en: 'English' },
  editApplicant: 'Edit name, job title and employer',
  annualHint: 'Sign the letter and hand it in at least one month before annual leave starts.',
  hoursHint: 'Write the hours of your leave on the printed page.',
  shareFailure: 'The PDF could not be created or shared.',
  applicant: {
    title: 'Who is the letter from?',
    message: 'The details stay in your profile, on this phone.',
    submit: 'Save and see the letter',
  },
  missing: {
    title: 'This leave was not found',
    message: 'The record may have been deleted, or these dates no longer hold a working day.',
    action: 'Choose other leave',
  },
  selection: {
    title: 'Which leave is it for?',
    emptyTitle: 'Add your leave first',
    emptyMessage:
      'The letter is written for you from the dates of your leave. Add some leave, or pick one of the suggested breaks.',
  },
  document: {
    titles: {
      annual: 'Annual Leave Request',
      unpaid: 'Unpaid Leave Request',
      sick: 'Sick Leave Notice',
      excuse: 'Excused Leave Request',
      hourly: 'Hourly Leave Request',
    },
    addressee: 'To the Human Resources Department,',
    introduction: 'I am employed at your workplace as %{jobTitle}.',
    singleDate: 'on %{date}',
    startDate: 'starting on %{date}',
    dateRange: 'from %{start} to %{end} inclusive',
    halfDay: 'half a day',
    requests: {
      annual:
        'I request %{duration} of paid annual leave %{period}, to be deducted from my annual leave entitlement.',
      unpaid:
        'Of my own accord, I request %{duration} of unpaid leave %{period}. I understand that I will not be paid for this period.',
      sick: 'I hold a medical certificate for %{duration} of rest %{period}. I ask that this period be recorded as sick leave.',
      excuse: 'Owing to %{reason}, I request %{duration} of excused leave %{period}.',
      hourly: 'I request %{duration} of leave %{period}.',
    },
    reasons: {
      marriage: 'my marriage',
      adoption: 'my adoption of a child',
      bereavement: 'the death of a close relative',
      paternity: 'the birth of my child',
      other: 'a personal matter',
    },
    uncountedDays:
      'Weekly rest days and public holidays within these dates are not counted as leave.',
    closing: 'I respectfully submit this for your attention.',
    sickReport: 'Enclosure: medical certificate',
    date: 'Date of leave',
    firstDate: 'First day of leave',
    lastDate: 'Last day of leave',
    duration: 'Length of leave',
    returnDate: 'Return to work',
    hours: 'Hours of leave',
    signature: 'Signature',
    approval: 'Employer’s Approval',
    approved: 'Approved',
    rejected: 'Not approved',
    receipt: 'Received By',
    officerName: 'Name',
    officerDate: 'Date',
    officerSignature: 'Signature and stamp',
  },
};
