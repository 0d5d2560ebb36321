import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Logo } from '../../../components/Logo';
import { HeaderBar } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { useNow } from '../../../hooks/useNow';
import { getIstanbulHour } from '../../../utils/isoDate';

function getTimeOfDay(now: Date) {
  const hour = getIstanbulHour(now);
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function GreetingHeader() {
  const { t, formatDate } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const timeOfDay = getTimeOfDay(useNow());

  return (
    <HeaderBar>
      <Logo size={44} />
      <View className="flex-1 pl-1">
        <Text role="heading" variant="heading">
          {t(`home.greetings.${timeOfDay}`)}
        </Text>
        <Text variant="footnote" color="muted">
          {formatDate(today, { showsWeekday: true })}
        </Text>
      </View>
      <IconButton
        icon="settings-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderBar>
  );
}
