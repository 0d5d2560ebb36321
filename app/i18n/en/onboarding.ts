import type { Translation } from '../translationTypes';
import type { onboarding as source } from '../tr/onboarding';

export const onboarding: Translation<typeof source> = {
  welcome: {
    breaks: {
      title: 'Longer breaks, less leave',
      description: 'Bridge holidays and weekends.',
    },
    salary: {
      title: 'What your salary is worth',
      description: 'Payday, rates and inflation.',
    },
    privacy: {
      title: 'Data stays on your phone',
      description: 'No account, no ads, no tracking.',
    },
    start: 'Get started',
  },
  progress: 'Step %{step} of %{total}',
  skip: 'Skip',
  next: 'Continue',
  finish: 'Finish',
  steps: {
    schedule: {
      title: 'Which days do you work?',
      description: 'Your schedule decides how much leave each break costs.',
    },
    dates: {
      title: 'When were you hired?',
      description: 'Your annual leave depends on your years of service and your age.',
    },
    payday: {
      title: 'When is your payday?',
      description: 'See how many days are left until it arrives.',
    },
    salary: {
      title: 'What is your net salary?',
      description: 'See what it buys in dollars, euros and gold. The amount stays on your phone.',
    },
  },
  editLater: 'You can change all your answers later in Settings.',
};
