import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Entitlement } from '../../../domain/premium/entitlement';
import type { Localizer } from '../../../i18n/localizer';
import { toIstanbulDate } from '../../../utils/isoDate';
import { useOpenStoreLink } from './useOpenStoreLink';

function describePeriod({ t, formatDate }: Localizer, entitlement: Entitlement): string {
  if (entitlement.expiresAt === null) return t('premium.status.lifetime');
  if (entitlement.isExpiryEstimated) return t('premium.status.undated');
  const date = formatDate(toIstanbulDate(new Date(entitlement.expiresAt)));
  return t(`premium.status.${entitlement.state === 'trial' ? 'trial' : 'active'}`, { date });
}

/** Shows a valid `entitlement`, with the store's subscription page when it renews. */
export function CurrentPlanCard({ entitlement }: { entitlement: Entitlement }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const openStoreLink = useOpenStoreLink();
  return (
    <HeroCard className="gap-3">
      <Pill
        accent="onBrand"
        icon="checkmark-circle"
        label={t('premium.status.member')}
        className="self-start"
      />
      <View>
        <Text variant="figure" color="on-brand">
          {t('premium.status.plan', { plan: t(`premium.plans.${entitlement.kind}`) })}
        </Text>
        <Text color="on-brand-muted">{describePeriod(localizer, entitlement)}</Text>
      </View>
      {entitlement.kind !== 'lifetime' && (
        <Button
          label={t('premium.manageSubscription')}
          variant="onBrand"
          size="small"
          icon="open-outline"
          onPress={() => openStoreLink('subscriptions')}
        />
      )}
    </HeroCard>
  );
}
