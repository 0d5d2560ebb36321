import { startTransition, useMemo, useOptimistic, useState } from 'react';
import { TextInput, type TextStyle, View } from 'react-native';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import {
  BUDGET_STEP_DAYS,
  getDefaultBudgetDays,
  MAXIMUM_BUDGET_DAYS,
  MINIMUM_BUDGET_DAYS,
} from '../../../domain/optimizer/optimizerSettings';
import { useWidthClass } from '../../../hooks/useWidthClass';
import { createNumberSchema, parseField } from '../../../i18n/fieldSchemas';
import type { Localizer } from '../../../i18n/localizer';
import { Stepper } from './Stepper';

const BUDGET_RANGE = { minimum: MINIMUM_BUDGET_DAYS, maximum: MAXIMUM_BUDGET_DAYS };
/** The border shows the focus. */
const INPUT_STYLE: TextStyle = { textAlign: 'center', outlineWidth: 0, outlineStyle: 'solid' };

function createBudgetSchema(localizer: Localizer) {
  return createNumberSchema(localizer, BUDGET_RANGE).refine(
    (days) => days % BUDGET_STEP_DAYS === 0,
    localizer.t('optimizer.budget.offStep'),
  );
}

interface BudgetCardProps {
  budgetDays: number;
  remainingDays: number | null;
  /** `null` makes the budget follow the leave balance. */
  onChange(budgetDays: number | null): void;
}

/** It is a button back to the leave balance while the budget differs from it. */
function BudgetLabel({ budgetDays, remainingDays, onChange }: BudgetCardProps) {
  const { t } = useLocalizer();
  const canReset = remainingDays !== null && budgetDays !== getDefaultBudgetDays(remainingDays);
  const props = {
    className: 'min-h-11 shrink grow justify-center',
    children: (
      <>
        <Text weight="semibold">{t('optimizer.budget.title')}</Text>
        <View className="flex-row items-center gap-1">
          {canReset && <Icon name="refresh" size={14} color="primary" />}
          <Text variant="footnote" color={canReset ? 'primary' : 'muted'} className="shrink">
            {remainingDays === null
              ? t('optimizer.budget.noBalance')
              : t('optimizer.budget.remaining', { count: remainingDays })}
          </Text>
        </View>
      </>
    ),
  };
  if (!canReset) return <View {...props} />;
  return (
    <Touchable
      aria-label={t('optimizer.budget.followBalance', { count: remainingDays })}
      hasHaptic
      onPress={() => onChange(null)}
      {...props}
    />
  );
}

export function BudgetCard({ budgetDays: appliedDays, remainingDays, onChange }: BudgetCardProps) {
  const [budgetDays, showBudgetDays] = useOptimistic(appliedDays);
  const localizer = useLocalizer();
  const schema = useMemo(() => createBudgetSchema(localizer), [localizer]);
  // Typed text stays as it is until the field loses focus, and after that while it is invalid.
  const [typedText, setTypedText] = useState<string | null>(null);
  const error = typedText === null ? undefined : parseField(schema, typedText).error;
  const label = localizer.t('optimizer.budget.field');
  const isStacked = useWidthClass() === 'minimal';

  /** The card shows `days` at once; the rest of the screen follows at a low priority. */
  function applyBudget(days: number | null) {
    startTransition(() => {
      showBudgetDays(days ?? getDefaultBudgetDays(remainingDays));
      onChange(days);
    });
  }

  function replaceBudget(days: number | null) {
    setTypedText(null);
    applyBudget(days);
  }

  function handleChangeText(text: string) {
    setTypedText(text);
    const { value } = parseField(schema, text);
    if (value !== null) applyBudget(value);
  }

  function handleBlur() {
    if (error === undefined) setTypedText(null);
  }

  return (
    <Card padding="none" className="gap-2 py-3 pl-4 pr-3">
      <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-1'}>
        <BudgetLabel
          budgetDays={budgetDays}
          remainingDays={remainingDays}
          onChange={replaceBudget}
        />
        <Stepper
          label={label}
          value={budgetDays}
          step={BUDGET_STEP_DAYS}
          {...BUDGET_RANGE}
          onChange={replaceBudget}
        >
          <TextInput
            aria-label={label}
            value={typedText ?? localizer.formatNumber(budgetDays)}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            allowFontScaling={false}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
            className={`h-11 w-[62px] rounded-xl border p-0 font-bold text-[22px] text-foreground ${isStacked ? 'grow' : ''} ${error === undefined ? 'border-border focus:border-primary' : 'border-danger focus:border-danger'}`}
            style={INPUT_STYLE}
          />
        </Stepper>
      </View>
      {error !== undefined && <FieldError message={error} />}
    </Card>
  );
}
