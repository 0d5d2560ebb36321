import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLocalizer } from '../context/LocalizerContext';
import type { TabParamList } from '../routes';
import { waitForPaint } from '../utils/waitForPaint';

const TABS = [
  { name: 'Home', textKey: 'home', icon: 'home' },
  { name: 'Optimizer', textKey: 'optimizer', icon: 'sparkles' },
  { name: 'MyLeave', textKey: 'myLeave', icon: 'calendar' },
  { name: 'Salary', textKey: 'salary', icon: 'wallet' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onSelect(name: keyof TabParamList): void;
}

function TabButton({ tab: { name, textKey, icon }, isSelected, onSelect }: TabButtonProps) {
  const { t } = useLocalizer();
  const label = t(`common.tabs.${textKey}`);
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => void onSelect(name)}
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
}

/** Replaces the library's bar, which renders every tab's icon twice on each switch. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const [pressedName, setPressedName] = useState<keyof TabParamList | null>(null);
  const selectedName = pressedName ?? state.routes[state.index]?.name;

  /** The bar shows the selection first, so a tap does not wait for the screen. */
  async function selectTab(name: keyof TabParamList) {
    setPressedName(name);
    await waitForPaint();
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    // The list of a tab that is already selected scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
    setPressedName(null);
  }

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
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}
