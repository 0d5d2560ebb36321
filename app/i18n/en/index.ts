import { backup } from './backup';
import { calculators } from './calculators';
import { calendarEvents } from './calendarEvents';
import { common } from './common';
import { holidays } from './holidays';
import { home } from './home';
import { insights } from './insights';
import { leave } from './leave';
import { letter } from './letter';
import { onboarding } from './onboarding';
import { optimizer } from './optimizer';
import { payments } from './payments';
import { premium } from './premium';
import { salary } from './salary';
import { settings } from './settings';
import { story } from './story';
import { yearPlan } from './yearPlan';

export const en = {
  backup,
  calculators,
  calendarEvents,
  common,
  holidays,
  home,
  insights,
  leave,
  letter,
  onboarding,
  optimizer,
  payments,
  premium,
  salary,
  settings,
  story,
  yearPlan,
};
