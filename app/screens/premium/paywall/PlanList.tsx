import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import { calculateYearlySavingPercent, type Product } from '../../../domain/premium/products';

interface PlanOptionProps {
  product: Product;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

function PlanOption({ product, savingPercent, isSelected, isDisabled, onSelect }: PlanOptionProps) {
  const { t, formatPercent } = useLocalizer();
  const { kind, displayPrice, trialDays } = product;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      hasHaptic
      onPress={onSelect}
      className={`flex-row items-center gap-2.5 rounded-2xl border-2 bg-surface px-3 py-2.5 ${isSelected ? 'border-primary' : 'border-surface'}`}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'gray'}
      />
      <View className="flex-1 flex-row flex-wrap gap-1">
        <Text variant="heading" className="w-full">
          {t(`premium.plans.${kind}`)}
        </Text>
        {trialDays !== null && (
          <Pill
            accent="green"
            className="max-w-full"
            label={t('premium.trialBadge', { count: trialDays })}
          />
        )}
        {savingPercent !== null && (
          <Pill
            accent="violet"
            className="max-w-full"
            label={t('premium.savingBadge', { percent: formatPercent(savingPercent) })}
          />
        )}
      </View>
      <View className="items-end">
        <Text variant="heading" weight="bold">
          {displayPrice}
        </Text>
        <Text variant="caption" color="muted">
          {t(`premium.periods.${kind}`)}
        </Text>
      </View>
    </Touchable>
  );
}

interface PlanListProps {
  products: readonly Product[];
  selectedProduct: Product;
  isDisabled: boolean;
  onSelect(product: Product): void;
}

export function PlanList({ products, selectedProduct, isDisabled, onSelect }: PlanListProps) {
  const { t } = useLocalizer();
  return (
    <View role="radiogroup" aria-label={t('premium.planListLabel')} className="gap-2">
      {products.map((product) => (
        <PlanOption
          key={product.productId}
          product={product}
          savingPercent={product.kind === 'yearly' ? calculateYearlySavingPercent(products) : null}
          isSelected={product === selectedProduct}
          isDisabled={isDisabled}
          onSelect={() => onSelect(product)}
        />
      ))}
    </View>
  );
}
