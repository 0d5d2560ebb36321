import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useUserData } from '../context/StoreContext';
import type { RootStackParamList } from '../routes';
import { GrossNetScreen } from '../screens/calculators/GrossNetScreen';
import { RaiseVsInflationScreen } from '../screens/calculators/RaiseVsInflationScreen';
import { RentIncreaseScreen } from '../screens/calculators/RentIncreaseScreen';
import { SeveranceScreen } from '../screens/calculators/SeveranceScreen';
import { LetterPreviewScreen } from '../screens/letter/LetterPreviewScreen';
import { LetterSelectionScreen } from '../screens/letter/LetterSelectionScreen';
import { BalanceCorrectionScreen } from '../screens/my-leave/BalanceCorrectionScreen';
import { BalanceExplanationScreen } from '../screens/my-leave/BalanceExplanationScreen';
import { LeaveFormScreen } from '../screens/my-leave/LeaveFormScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { OpportunityDetailScreen } from '../screens/optimizer/OpportunityDetailScreen';
import { StoryImageScreen } from '../screens/optimizer/StoryImageScreen';
import { CardDayPlannerScreen } from '../screens/payments/CardDayPlannerScreen';
import { PaymentsScreen } from '../screens/payments/PaymentsScreen';
import { ReminderFormScreen } from '../screens/payments/ReminderFormScreen';
import { MinimumWageHistoryScreen } from '../screens/premium/MinimumWageHistoryScreen';
import { PayPeriodSummaryScreen } from '../screens/premium/PayPeriodSummaryScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { PersonalInflationScreen } from '../screens/premium/PersonalInflationScreen';
import { PurchasingPowerScreen } from '../screens/premium/PurchasingPowerScreen';
import { SalaryEntryFormScreen } from '../screens/salary/SalaryEntryFormScreen';
import { SalaryHistoryScreen } from '../screens/salary/SalaryHistoryScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { EmployerSettingsScreen } from '../screens/settings/EmployerSettingsScreen';
import { EmploymentDatesSettingsScreen } from '../screens/settings/EmploymentDatesSettingsScreen';
import { MarkedDatesScreen } from '../screens/settings/MarkedDatesScreen';
import { PaydaySettingsScreen } from '../screens/settings/PaydaySettingsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileSettingsScreen } from '../screens/settings/ProfileSettingsScreen';
import { ReferenceDataScreen } from '../screens/settings/ReferenceDataScreen';
import { SalarySettingsScreen } from '../screens/settings/SalarySettingsScreen';
import { ScheduleSettingsScreen } from '../screens/settings/ScheduleSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MainTabs } from './MainTabs';
import { renderPremiumLayout, renderStackLayout } from './screenLayouts';

const Stack = createStackNavigator<RootStackParamList>();

export function RootStack() {
  const isOnboarded = useUserData((userData) => userData.createdAt !== null);
  const isMotionReduced = useReducedMotion();
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Group screenLayout={renderStackLayout}>
            <Stack.Screen name="OpportunityDetail" component={OpportunityDetailScreen} />
            <Stack.Screen name="StoryImage" component={StoryImageScreen} />
            <Stack.Screen name="LeaveForm" component={LeaveFormScreen} />
            <Stack.Screen name="BalanceExplanation" component={BalanceExplanationScreen} />
            <Stack.Screen name="BalanceCorrection" component={BalanceCorrectionScreen} />
            <Stack.Screen name="LetterSelection" component={LetterSelectionScreen} />
            <Stack.Screen name="LetterPreview" component={LetterPreviewScreen} />
            <Stack.Screen name="SalaryHistory" component={SalaryHistoryScreen} />
            <Stack.Screen name="SalaryEntryForm" component={SalaryEntryFormScreen} />
            <Stack.Screen name="GrossNet" component={GrossNetScreen} />
            <Stack.Screen name="RaiseVsInflation" component={RaiseVsInflationScreen} />
            <Stack.Screen name="Severance" component={SeveranceScreen} />
            <Stack.Screen name="RentIncrease" component={RentIncreaseScreen} />
            <Stack.Screen name="Payments" component={PaymentsScreen} />
            <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
            <Stack.Screen name="CardDayPlanner" component={CardDayPlannerScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ProfileSettings" component={ProfileSettingsScreen} />
            <Stack.Screen
              name="EmploymentDatesSettings"
              component={EmploymentDatesSettingsScreen}
            />
            <Stack.Screen name="ScheduleSettings" component={ScheduleSettingsScreen} />
            <Stack.Screen name="PaydaySettings" component={PaydaySettingsScreen} />
            <Stack.Screen name="SalarySettings" component={SalarySettingsScreen} />
            <Stack.Screen name="EmployerSettings" component={EmployerSettingsScreen} />
            <Stack.Screen name="MarkedDates" component={MarkedDatesScreen} />
            <Stack.Screen name="ReferenceData" component={ReferenceDataScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </Stack.Group>
          <Stack.Group screenLayout={renderPremiumLayout}>
            <Stack.Screen name="PayPeriodSummary" component={PayPeriodSummaryScreen} />
            <Stack.Screen name="PurchasingPower" component={PurchasingPowerScreen} />
            <Stack.Screen name="PersonalInflation" component={PersonalInflationScreen} />
            <Stack.Screen name="MinimumWageHistory" component={MinimumWageHistoryScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
