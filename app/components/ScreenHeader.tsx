import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalizer } from '../context/LocalizerContext';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The gradient row at the top of a screen, clear of the status bar. */
export function HeaderBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <Gradient from="header-start" to="background" />
      <View className="flex-row items-center gap-2 px-4 py-2.5">{children}</View>
    </View>
  );
}

interface HeaderProps {
  title: string;
  /** Buttons at the end of the row. */
  actions?: ReactNode;
}

/** The header of a stack screen: a back button and a centred title. */
export function ScreenHeader({ title, actions }: HeaderProps) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      <Text role="heading" variant="heading" numberOfLines={3} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11 flex-row justify-end gap-2">{actions}</View>
    </HeaderBar>
  );
}

/** The header of a tab: a large title. */
export function TabHeader({ title, actions }: HeaderProps) {
  return (
    <HeaderBar>
      <View className="min-h-11 flex-1 justify-center">
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {actions}
    </HeaderBar>
  );
}
