import type { Scene } from '../support/scenes';

const OPPORTUNITY_LETTER = {
  screen: 'LetterPreview',
  params: { leaveRange: { start: '2027-03-08', end: '2027-03-12' } },
};

export const scenes: Scene[] = [
  { name: 'letter-preview', parameters: { profile: 'sample', ...OPPORTUNITY_LETTER } },
  {
    name: 'letter-english-large',
    parameters: { profile: 'large', ...OPPORTUNITY_LETTER },
    prepare: ({ press, t }) => press(t('letter.languages.en'), 'tab'),
  },
  {
    name: 'letter-hourly',
    parameters: {
      profile: 'sample',
      screen: 'LetterPreview',
      params: { recordId: 'leave-2026-12-17' },
    },
  },
  { name: 'letter-applicant-form', parameters: { profile: 'empty', ...OPPORTUNITY_LETTER } },
  {
    name: 'letter-share-failure',
    parameters: { profile: 'sample', sharing: 'failing', ...OPPORTUNITY_LETTER },
    async prepare({ page, press, t }) {
      await press(t('letter.share'));
      await page.getByText(t('letter.shareFailure')).waitFor();
    },
  },
  {
    name: 'letter-missing-record',
    parameters: { profile: 'sample', screen: 'LetterPreview', params: { recordId: 'deleted' } },
  },
  { name: 'letter-selection', parameters: { profile: 'sample', screen: 'LetterSelection' } },
  { name: 'letter-selection-large', parameters: { profile: 'large', screen: 'LetterSelection' } },
  { name: 'letter-selection-empty', parameters: { profile: 'empty', screen: 'LetterSelection' } },
];
