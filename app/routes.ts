import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Opportunity } from './domain/optimizer/opportunity';
import type { DateRange } from './utils/isoDate';

export type TabParamList = {
  Home: undefined;
  Optimizer: undefined;
  MyLeave: undefined;
  Salary: undefined;
};

export type PremiumRouteName =
  'PayPeriodSummary' | 'PurchasingPower' | 'PersonalInflation' | 'MinimumWageHistory';

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  OpportunityDetail: { opportunity: Opportunity };
  /** `planYear` is set when `opportunities` are a year plan. */
  StoryImage: { opportunities: Opportunity[]; planYear?: number };

  LeaveForm: { recordId: string } | undefined;
  BalanceExplanation: undefined;
  BalanceCorrection: undefined;
  LetterSelection: undefined;
  /** `leaveRange` stands for annual leave that has no record yet. */
  LetterPreview: { recordId: string } | { leaveRange: DateRange };

  SalaryHistory: undefined;
  SalaryEntryForm: { entryId: string } | undefined;
  GrossNet: undefined;
  RaiseVsInflation: undefined;
  Severance: undefined;
  RentIncrease: undefined;

  Payments: undefined;
  ReminderForm: { reminderId: string } | undefined;
  CardDayPlanner: undefined;

  /** After a purchase the paywall continues to `feature`. */
  Paywall: { feature: PremiumRouteName } | undefined;

  Settings: undefined;
  ProfileSettings: undefined;
  EmploymentDatesSettings: undefined;
  ScheduleSettings: undefined;
  PaydaySettings: undefined;
  SalarySettings: undefined;
  EmployerSettings: undefined;
  MarkedDates: { list: 'companyDaysOff' | 'blockedDates' };
  ReferenceData: undefined;
  Privacy: undefined;
  About: undefined;
} & Record<PremiumRouteName, undefined>;

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation` by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
