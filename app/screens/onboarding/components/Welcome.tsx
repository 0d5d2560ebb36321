import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Gradient } from '../../../components/Gradient';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { ImportBackupButton } from '../../backup/ImportBackupButton';
import { LanguageButton } from './LanguageButton';

const FEATURES = [
  { name: 'breaks', icon: 'sparkles', accent: 'blue' },
  { name: 'salary', icon: 'wallet', accent: 'amber' },
  { name: 'privacy', icon: 'lock-closed', accent: 'green' },
] as const;

// Reanimated skips an entering animation when the system's reduced motion setting is on.
const BRAND_ENTRANCE = FadeInDown.duration(500);
const FEATURES_ENTRANCE = FadeInDown.duration(500).delay(150);

const SHORT_SCREEN_HEIGHT = 740;

export function Welcome({ onStart }: { onStart(): void }) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {/* The plain button has a contrast of 4.5:1 on `welcome-start` only. */}
      <Gradient from="welcome-end" to="welcome-start" />
      <ScrollView contentContainerClassName="grow px-4 py-2">
        <View className="items-end">
          <LanguageButton />
        </View>
        <View className={`grow justify-center ${isShortScreen ? 'gap-3' : 'gap-8'}`}>
          <Animated.View entering={BRAND_ENTRANCE}>
            <View className="items-center">
              <View className={`rounded-full bg-blue-tint ${isShortScreen ? 'p-2' : 'mb-4 p-3.5'}`}>
                <Logo size={isShortScreen ? 64 : 136} />
              </View>
              <Text role="heading" variant={isShortScreen ? 'amount' : 'display'}>
                {t('common.appName')}
              </Text>
              <Text variant="heading" weight="regular" color="gray-strong" className="text-center">
                {t('common.appSubtitle')}
              </Text>
            </View>
          </Animated.View>
          <Animated.View entering={FEATURES_ENTRANCE}>
            <RowGroup>
              {FEATURES.map(({ name, ...iconProps }) => (
                <ListRow
                  key={name}
                  {...iconProps}
                  title={t(`onboarding.welcome.${name}.title`)}
                  subtitle={t(`onboarding.welcome.${name}.description`)}
                />
              ))}
            </RowGroup>
          </Animated.View>
        </View>
      </ScrollView>
      <View className="gap-1 px-4 py-2">
        <Button label={t('onboarding.welcome.start')} onPress={onStart} />
        <ImportBackupButton />
      </View>
    </View>
  );
}
