import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../context/LocalizerContext';

const PROMISES = ['account', 'ads', 'tracking'] as const;

const GROUPS = [
  {
    name: 'phone',
    topics: [
      { name: 'storage', icon: 'phone-portrait-outline', accent: 'blue' },
      { name: 'cloud', icon: 'cloud-offline-outline', accent: 'violet' },
      { name: 'files', icon: 'share-outline', accent: 'green' },
    ],
  },
  {
    name: 'network',
    topics: [
      { name: 'rates', icon: 'trending-up-outline', accent: 'amber' },
      { name: 'billing', icon: 'star-outline', accent: 'violet' },
    ],
  },
  {
    name: 'permissions',
    topics: [
      { name: 'calendar', icon: 'calendar-outline', accent: 'green' },
      { name: 'notifications', icon: 'notifications-outline', accent: 'amber' },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useLocalizer();
  return (
    <Screen header={<ScreenHeader title={t('backup.privacy.title')} />}>
      <HeroCard className="gap-2">
        <Icon name="shield-checkmark" size={36} color="on-brand" />
        <Text role="heading" variant="figure" color="on-brand">
          {t('backup.privacy.headline')}
        </Text>
        <Text color="on-brand-muted">{t('backup.privacy.summary')}</Text>
        <View className="flex-row flex-wrap gap-2 pt-1">
          {PROMISES.map((name) => (
            <Pill key={name} accent="onBrand" label={t(`backup.privacy.promises.${name}`)} />
          ))}
        </View>
      </HeroCard>
      {GROUPS.map((group) => (
        <RowGroup key={group.name} title={t(`backup.privacy.groups.${group.name}`)}>
          {group.topics.map(({ name, icon, accent }) => (
            <View key={name} accessible className="flex-row gap-3 py-3">
              <IconCircle icon={icon} accent={accent} />
              <View className="flex-1 gap-0.5">
                <Text weight="semibold">{t(`backup.privacy.${name}.title`)}</Text>
                <Text variant="footnote" color="muted">
                  {t(`backup.privacy.${name}.message`)}
                </Text>
              </View>
            </View>
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
