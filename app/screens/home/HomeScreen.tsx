import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { QuickActions } from '../../components/QuickActions';
import { Screen } from '../../components/Screen';
import { useLocalizer } from '../../context/LocalizerContext';
import { GreetingHeader } from './components/GreetingHeader';
import { NextHolidayCard } from './components/NextHolidayCard';
import { NextPaymentsCard } from './components/NextPaymentsCard';
import { PaydayCard } from './components/PaydayCard';
import { RemainingLeaveCard } from './components/RemainingLeaveCard';

const QUICK_ACTIONS = [
  { name: 'addLeave', icon: 'add', accent: 'blue', route: 'LeaveForm' },
  { name: 'letter', icon: 'document-text-outline', accent: 'violet', route: 'LetterSelection' },
  { name: 'grossNet', icon: 'calculator-outline', accent: 'green', route: 'GrossNet' },
  { name: 'payments', icon: 'notifications-outline', accent: 'amber', route: 'Payments' },
] as const;

export function HomeScreen() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <Screen header={<GreetingHeader />}>
      <NextHolidayCard />
      <View className="flex-row gap-3">
        <PaydayCard />
        <RemainingLeaveCard />
      </View>
      <NextPaymentsCard />
      <QuickActions
        actions={QUICK_ACTIONS.map(({ name, icon, accent, route }) => ({
          label: t(`home.actions.${name}`),
          icon,
          accent,
          onPress: () => navigation.navigate(route),
        }))}
      />
    </Screen>
  );
}
