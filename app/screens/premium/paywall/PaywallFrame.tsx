import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../../components/Gradient';
import { IconButton } from '../../../components/IconButton';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';

/** A screen on the welcome gradient, under the Premium title. */
export function PaywallFrame({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const header = (
    <>
      <Gradient from="welcome-start" to="welcome-end" />
      <View style={{ paddingTop: insets.top }}>
        <View className="flex-row items-center gap-3 px-4 py-2.5">
          <Logo size={44} />
          <Text role="heading" variant="figure" className="flex-1">
            {t('premium.title')}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
        </View>
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
