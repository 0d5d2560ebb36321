import type { Preview } from '../support/preview';
import type { Scene } from '../support/scenes';

const ENTRANCE_DURATION_MS = 650;

async function openStep({ t, press }: Preview, stepIndex: number) {
  await press(t('onboarding.welcome.start'));
  for (let index = 0; index < stepIndex; index++) await press(t('onboarding.skip'));
}

function createStepScene(name: string, stepIndex: number, fillStep?: Scene['prepare']): Scene {
  return {
    name: `onboarding-${name}`,
    parameters: {},
    async prepare(preview) {
      await openStep(preview, stepIndex);
      await fillStep?.(preview);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'onboarding-welcome',
    parameters: {},
    prepare: ({ page }) => page.waitForTimeout(ENTRANCE_DURATION_MS),
  },
  createStepScene('schedule', 0),
  createStepScene('dates', 1, ({ t, pickDate }) =>
    pickDate(t('settings.dates.hireDate'), '2019-09-02'),
  ),
  createStepScene('dates-error', 1, async ({ t, pickDate }) => {
    await pickDate(t('settings.dates.hireDate'), '1989-09-02');
    await pickDate(t('settings.dates.birthDate'), '1993-04-17');
  }),
  createStepScene('payday', 2, ({ t, press }) =>
    press(t('settings.payday.dayOfMonth', { day: 17 }), 'radio'),
  ),
  createStepScene('salary', 3, ({ t, typeText }) => typeText(t('settings.salary.label'), '72.500')),
  createStepScene('salary-error', 3, async ({ t, press, typeText }) => {
    await typeText(t('settings.salary.label'), '1.2.3');
    await press(t('onboarding.finish'));
  }),
];
