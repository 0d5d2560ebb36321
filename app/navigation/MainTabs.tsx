import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useLocalizer } from '../context/LocalizerContext';
import type { TabParamList } from '../routes';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyLeaveScreen } from '../screens/my-leave/MyLeaveScreen';
import { OptimizerScreen } from '../screens/optimizer/OptimizerScreen';
import { SalaryScreen } from '../screens/salary/SalaryScreen';
import { renderHomeLayout, renderTabLayout } from './screenLayouts';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

/** After Home has painted, the other tabs load in the background, so a switch shows them at once. */
const PRELOAD_DELAY_MS = 500;

function createTabOptions(
  title: string,
  icon: 'home' | 'sparkles' | 'calendar' | 'wallet',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'muted'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        weight="medium"
        color={focused ? 'primary' : 'muted'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {title}
      </Text>
    ),
  };
}

export function MainTabs() {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const [isLazy, setIsLazy] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsLazy(false), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        lazy: isLazy,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        layout={renderHomeLayout}
        options={createTabOptions(t('common.tabs.home'), 'home')}
      />
      <Tab.Group screenLayout={renderTabLayout}>
        <Tab.Screen
          name="Optimizer"
          component={OptimizerScreen}
          options={createTabOptions(t('common.tabs.optimizer'), 'sparkles')}
        />
        <Tab.Screen
          name="MyLeave"
          component={MyLeaveScreen}
          options={createTabOptions(t('common.tabs.myLeave'), 'calendar')}
        />
        <Tab.Screen
          name="Salary"
          component={SalaryScreen}
          options={createTabOptions(t('common.tabs.salary'), 'wallet')}
        />
      </Tab.Group>
    </Tab.Navigator>
  );
}
