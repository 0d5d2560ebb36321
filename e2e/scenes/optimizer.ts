import { toLeaveFields } from '../../app/domain/leave/opportunityRecords';
import {
  DEFAULT_OPTIMIZER_SETTINGS,
  type OptimizerSettings,
} from '../../app/domain/optimizer/optimizerSettings';
import { findSampleOpportunity, listSamplePlanBreaks } from '../../dev/sampleOpportunities';
import { createLeaveRecord, createSampleProfile } from '../../dev/sampleProfiles';
import type { Preview, PreviewParameters } from '../support/preview';
import type { Scene } from '../support/scenes';

function createListParameters(
  settings: Partial<OptimizerSettings>,
  overrides: PreviewParameters = {},
) {
  const optimizerSettings = { ...DEFAULT_OPTIMIZER_SETTINGS, ...settings };
  return { profile: 'sample', screen: 'Optimizer', data: { optimizerSettings }, ...overrides };
}

function createDetailParameters(start: string, end: string, overrides: PreviewParameters = {}) {
  const opportunity = findSampleOpportunity(start, end);
  return { profile: 'sample', screen: 'OpportunityDetail', params: { opportunity }, ...overrides };
}

const openYearPlan = ({ t, press }: Preview) => press(t('optimizer.views.yearPlan'), 'tab');

async function openPlanStory(preview: Preview) {
  await openYearPlan(preview);
  await preview.press(preview.t('yearPlan.share'));
}

export const scenes: Scene[] = [
  { name: 'optimizer-ranking', parameters: createListParameters({ budgetDays: 4 }) },
  {
    name: 'optimizer-ranking-large',
    parameters: createListParameters(
      { budgetDays: 60, prefersSchoolBreaks: true },
      { profile: 'large' },
    ),
    async prepare({ page, t }) {
      const findChips = (index: number) =>
        page
          .getByRole('radiogroup', { name: t('optimizer.ranking.options', { name: '' }) })
          .nth(index);
      await findChips(1).getByRole('radio').nth(2).click();
      await findChips(0).getByRole('radio').last().click();
    },
  },
  {
    name: 'optimizer-budget-error',
    parameters: createListParameters({}, { profile: 'empty' }),
    prepare: ({ t, typeText }) => typeText(t('optimizer.budget.field'), '75'),
  },
  {
    name: 'optimizer-options',
    parameters: createListParameters({}),
    prepare: ({ t, press }) => press(t('optimizer.options.title')),
  },
  { name: 'optimizer-no-holiday', parameters: createListParameters({}, { today: '2027-11-08' }) },
  {
    name: 'optimizer-nothing-fits',
    parameters: createListParameters({ budgetDays: 0.5, bridgesEves: false }),
  },
  {
    name: 'optimizer-missing-year',
    parameters: createListParameters({}, { today: '2036-01-10', profile: 'empty' }),
  },
  {
    name: 'year-plan',
    parameters: createListParameters({ budgetDays: 13 }),
    prepare: openYearPlan,
  },
  {
    name: 'year-plan-leftover',
    parameters: createListParameters({
      budgetDays: 7,
      strategy: 'longBreaks',
      excludedRanges: [{ start: '2027-10-25', end: '2027-10-28' }],
    }),
    prepare: openYearPlan,
  },
  {
    name: 'year-plan-none',
    parameters: createListParameters({ budgetDays: 5, requiresTenDayLeave: true }),
    prepare: openYearPlan,
  },
  {
    name: 'year-plan-added',
    parameters: createListParameters({ budgetDays: 13 }),
    async prepare(preview) {
      await openYearPlan(preview);
      await preview.press(preview.t('yearPlan.addAll'));
    },
  },
  {
    name: 'year-plan-first-year',
    parameters: {
      profile: 'empty',
      screen: 'Optimizer',
      data: { profile: { ...createSampleProfile().profile, hireDate: '2026-09-01' } },
    },
    prepare: openYearPlan,
  },
  {
    name: 'year-plan-booked',
    parameters: {
      profile: 'sample',
      screen: 'Optimizer',
      data: {
        leaveRecords: listSamplePlanBreaks(24, 'holidayBridges').map((opportunity) =>
          createLeaveRecord(toLeaveFields(opportunity)),
        ),
      },
    },
    prepare: openYearPlan,
  },
  { name: 'opportunity-detail', parameters: createDetailParameters('2027-03-06', '2027-03-14') },
  {
    name: 'opportunity-detail-added-late',
    parameters: createDetailParameters('2027-08-28', '2027-09-05', { today: '2027-08-10' }),
    prepare: ({ t, press }) => press(t('optimizer.detail.add')),
  },
  {
    name: 'opportunity-detail-calendar-denied',
    parameters: createDetailParameters('2027-05-15', '2027-05-23', { calendar: 'denied' }),
    prepare: ({ t, press }) => press(t('calendarEvents.save')),
  },
  {
    name: 'story-plan',
    parameters: createListParameters({ budgetDays: 13 }),
    prepare: openPlanStory,
  },
  {
    name: 'story-plan-large',
    parameters: createListParameters(
      { budgetDays: 60, strategy: 'mostDaysOff' },
      { profile: 'large' },
    ),
    prepare: openPlanStory,
  },
  {
    name: 'story-failure',
    parameters: createDetailParameters('2027-05-15', '2027-05-23', { sharing: 'failing' }),
    async prepare({ page, t, press }) {
      await press(t('optimizer.detail.shareImage'));
      await press(t('story.share'));
      await page.getByText(t('story.failure')).waitFor();
    },
  },
];
