import type { IsoDate } from '../utils/isoDate';
import { DEFAULT_EMPLOYER_POLICY, type EmployerPolicy } from './calendar/employerPolicy';
import { createWeeklySchedule } from './calendar/workSchedule';
import type { SpendWeight } from './inflation/spendWeight';
import type { LeaveRecord } from './leave/leaveRecord';
import { createLeaveTracking, type LeaveTracking } from './leave/leaveTracking';
import { DEFAULT_OPTIMIZER_SETTINGS, type OptimizerSettings } from './optimizer/optimizerSettings';
import type { PaymentReminder } from './payments/paymentReminder';
import type { Profile } from './profile/profile';
import type { SalaryEntry } from './salary/salaryEntry';

export const LANGUAGE_PREFERENCES = ['system', 'tr', 'en'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  language: (typeof LANGUAGE_PREFERENCES)[number];
  theme: (typeof THEME_PREFERENCES)[number];
}

/** Everything that the user enters. It is stored, exported and imported as one document. */
export interface UserData {
  /** The instant at which onboarding ended; `null` before that. */
  createdAt: string | null;
  profile: Profile;
  preferences: Preferences;
  employerPolicy: EmployerPolicy;
  companyDaysOff: IsoDate[];
  blockedDates: IsoDate[];
  optimizerSettings: OptimizerSettings;
  leaveTracking: LeaveTracking;
  leaveRecords: LeaveRecord[];
  salaryEntries: SalaryEntry[];
  paymentReminders: PaymentReminder[];
  spendWeights: SpendWeight[];
}

export const INITIAL_USER_DATA: UserData = {
  createdAt: null,
  profile: {
    fullName: null,
    jobTitle: null,
    employer: null,
    hasAnsweredLetterForm: false,
    hireDate: null,
    birthDate: null,
    schedule: createWeeklySchedule('off'),
    paydayRule: null,
  },
  preferences: { language: 'system', theme: 'system' },
  employerPolicy: DEFAULT_EMPLOYER_POLICY,
  companyDaysOff: [],
  blockedDates: [],
  optimizerSettings: DEFAULT_OPTIMIZER_SETTINGS,
  leaveTracking: createLeaveTracking(null),
  leaveRecords: [],
  salaryEntries: [],
  paymentReminders: [],
  spendWeights: [],
};
