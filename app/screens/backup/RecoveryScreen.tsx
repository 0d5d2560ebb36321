import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { HeaderBar } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { useAppState, useAppStore } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { useToast } from '../../hooks/useToast';
import { USER_DATA_KEY } from '../../store/userDataStorage';
import { ActionRow } from './components/ActionRow';
import { DeletionRow } from './components/DeletionRow';
import { ImportRow } from './components/ImportRow';
import { useJsonSharing } from './useJsonSharing';

const FAILURE_ICONS = {
  readRejected: 'hourglass-outline',
  corrupt: 'bandage-outline',
  newerVersion: 'arrow-up-circle-outline',
} as const;

/** Replaces the navigator when the stored data failed to load. Only a confirmed action overwrites it. */
export function RecoveryScreen() {
  const { t } = useLocalizer();
  const { storage } = useServices();
  const today = useToday();
  const store = useAppStore();
  const loadStatus = useAppState((state) => state.loadStatus);
  const showToast = useToast();
  const shareJson = useJsonSharing();

  async function retryLoad() {
    await store.getState().load();
    if (store.getState().loadStatus !== 'ready')
      showToast({ tone: 'error', message: t('backup.recovery.retryFailed') });
  }

  const exportRawData = () =>
    shareJson(
      t('backup.recovery.rawFileName', { date: today }),
      async () => (await storage.getItem(USER_DATA_KEY)) ?? '',
    );

  if (loadStatus === 'loading' || loadStatus === 'ready') return null;
  return (
    <Screen
      header={
        <HeaderBar>
          <Logo size={44} />
          <Text role="heading" variant="title" className="pl-1">
            {t('common.appName')}
          </Text>
        </HeaderBar>
      }
    >
      <EmptyState
        icon={FAILURE_ICONS[loadStatus]}
        accent="amber"
        title={t(`backup.recovery.${loadStatus}.title`)}
        message={t(`backup.recovery.${loadStatus}.message`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={retryLoad} />
      </EmptyState>
      <RowGroup title={t('backup.recovery.otherOptions')}>
        {loadStatus !== 'readRejected' && (
          <ActionRow
            icon="share-outline"
            title={t('backup.recovery.exportRaw')}
            subtitle={t('backup.recovery.exportRawSubtitle')}
            onPress={exportRawData}
          />
        )}
        <ImportRow />
        <DeletionRow textGroup="freshStart" />
      </RowGroup>
    </Screen>
  );
}
