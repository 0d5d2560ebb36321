import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Product } from '../../../domain/premium/products';
import type { Translate } from '../../../i18n/localizer';

interface PurchaseButtonProps {
  product: Product;
  isDisabled: boolean;
  isLoading: boolean;
  onPress(): unknown;
}

function getPurchaseText(t: Translate, { kind, displayPrice: price, trialDays }: Product) {
  const period = t(`premium.periods.${kind}`);
  if (kind === 'lifetime')
    return { label: t('premium.buy'), charge: t('premium.charge.lifetime', { price }) };
  if (trialDays === null)
    return {
      label: t('premium.subscribe'),
      charge: t('premium.charge.subscription', { price, period }),
    };
  return {
    label: t('premium.startTrial', { count: trialDays }),
    charge: t('premium.charge.trial', { count: trialDays, price, period }),
  };
}

/** The button that buys `product`, with what the store will charge and when. */
export function PurchaseButton({ product, ...buttonProps }: PurchaseButtonProps) {
  const { t } = useLocalizer();
  const { label, charge } = getPurchaseText(t, product);
  return (
    <>
      <Button label={label} {...buttonProps} />
      <Text variant="caption" color="muted" className="text-center">
        {charge}
      </Text>
    </>
  );
}
