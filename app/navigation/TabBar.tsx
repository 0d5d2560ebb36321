import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLocalizer } from '../context/LocalizerContext';
import type { TabParamList } from '../routes';

const TABS = [
  { name: 'Home', textKey: 'home', icon: 'home' },
  { name: 'Optimizer', textKey: 'optimizer', icon: 'sparkles' },
  { name: 'MyLeave', textKey: 'myLeave', icon: 'calendar' },
  { name: 'Salary', textKey: 'salary', icon: 'wallet' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  navigate(name: keyof TabParamList): void;
}

const TabButton = memo(function TabButton({
  tab: { name, textKey, icon },
  isSelected,
  navigate,
}: TabButtonProps) {
  const { t } = useLocalizer();
  const label = t(`common.tabs.${textKey}`);
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => navigate(name)}
      className="min-h-[58px] flex-1 items-center justify-center gap-0.5"
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** Replaces the library's bar, which renders every tab's icon twice on each switch. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          navigate={navigation.navigate}
        />
      ))}
    </View>
  );
}
