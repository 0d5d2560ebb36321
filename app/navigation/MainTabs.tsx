import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import type { TabParamList } from '../routes';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyLeaveScreen } from '../screens/my-leave/MyLeaveScreen';
import { OptimizerScreen } from '../screens/optimizer/OptimizerScreen';
import { SalaryScreen } from '../screens/salary/SalaryScreen';
import { renderTabLayout } from './screenLayouts';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** After Home has painted, the other tabs load in the background, so a switch shows them at once. */
const PRELOAD_DELAY_MS = 500;

export function MainTabs() {
  const [isLazy, setIsLazy] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsLazy(false), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, lazy: isLazy }}
      screenLayout={renderTabLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Optimizer" component={OptimizerScreen} />
      <Tab.Screen name="MyLeave" component={MyLeaveScreen} />
      <Tab.Screen name="Salary" component={SalaryScreen} />
    </Tab.Navigator>
  );
}
