import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useTheme } from '../../../context/ThemeContext';
import type { PlanKind } from '../../../domain/premium/entitlement';
import { FeatureList } from './FeatureList';
import { PaywallFrame } from './PaywallFrame';
import { PlanList } from './PlanList';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseTerms } from './PurchaseTerms';
import { useStoreActions } from './useStoreActions';
import { useStoreProducts } from './useStoreProducts';

const PLAN_ORDER: PlanKind[] = ['yearly', 'monthly', 'lifetime'];

const OUTCOME_TONES = {
  cancelled: 'info',
  pending: 'info',
  nothingToRestore: 'info',
  networkError: 'error',
  declined: 'error',
} as const;

function LoadingPlans() {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <Card className="min-h-[220px] items-center justify-center gap-3">
      <ActivityIndicator
        accessible
        accessibilityLabel={t('premium.loadingPlans')}
        size="large"
        color={colors.primary}
      />
      <Text aria-hidden color="muted" className="text-center">
        {t('premium.loadingPlans')}
      </Text>
    </Card>
  );
}

/** The paywall of a user without Premium. */
export function PremiumOffer() {
  const { t } = useLocalizer();
  const { status, products, reloadProducts } = useStoreProducts();
  const { runningAction, outcome, purchaseProduct, restorePurchases } = useStoreActions();
  const [selectedKind, setSelectedKind] = useState<PlanKind | null>(null);
  const plans = PLAN_ORDER.flatMap((kind) => products.filter((product) => product.kind === kind));
  const selectedProduct = plans.find(({ kind }) => kind === selectedKind) ?? plans[0];

  // Messages stand in the footer, where a small screen shows them without scrolling.
  const footer = (
    <View className="gap-2">
      {outcome !== null && (
        <Notice tone={OUTCOME_TONES[outcome]} message={t(`premium.outcomes.${outcome}`)} />
      )}
      {status === 'unreachable' && outcome === null && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('premium.unreachable.title')}
          message={t('premium.unreachable.message')}
        />
      )}
      {status === 'unreachable' && (
        <Button label={t('common.retry')} icon="refresh" onPress={reloadProducts} />
      )}
      {status === 'loading' && (
        <Button label={t('premium.continue')} isDisabled onPress={reloadProducts} />
      )}
      {selectedProduct && (
        <PurchaseButton
          product={selectedProduct}
          isDisabled={runningAction === 'restore'}
          isLoading={runningAction === 'purchase'}
          onPress={() => purchaseProduct(selectedProduct.productId)}
        />
      )}
    </View>
  );

  return (
    <PaywallFrame footer={footer}>
      <FeatureList />
      {status === 'loading' && <LoadingPlans />}
      {selectedProduct && (
        <PlanList
          products={plans}
          selectedProduct={selectedProduct}
          isDisabled={runningAction !== null}
          onSelect={({ kind }) => setSelectedKind(kind)}
        />
      )}
      <Button
        label={t('premium.restore')}
        variant="secondary"
        size="small"
        isDisabled={status === 'loading' || runningAction === 'purchase'}
        isLoading={runningAction === 'restore'}
        onPress={restorePurchases}
      />
      <PurchaseTerms />
    </PaywallFrame>
  );
}
