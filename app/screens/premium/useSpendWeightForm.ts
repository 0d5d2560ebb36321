import { useCallback, useMemo, useState } from 'react';
import { z } from 'zod';
import { useLocalizer } from '../../context/LocalizerContext';
import { resolveWeights } from '../../domain/inflation/personalInflation';
import {
  getShare,
  normalizeWeights,
  SPENDING_CATEGORIES,
  type SpendingCategory,
  type SpendWeight,
} from '../../domain/inflation/spendWeight';
import { createAmountSchema, createNumberSchema, parseField } from '../../i18n/fieldSchemas';
import type { Localizer } from '../../i18n/localizer';
import { parseAmountKurus } from '../../utils/money';

export const WEIGHT_UNITS = ['percent', 'amount'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export interface WeightField {
  category: SpendingCategory;
  text: string;
  error: string | undefined;
}

/** The normalized input, or why it is invalid. */
export type WeightDraft =
  | { weights: SpendWeight[]; failure?: undefined }
  | { weights?: undefined; failure: 'invalidWeights' | 'allZero' };

export interface SpendWeightForm {
  unit: WeightUnit;
  fields: WeightField[];
  /** The user has typed in the fields of either unit. */
  hasChanges: boolean;
  /** `null` until a field of `unit` is edited. */
  draft: WeightDraft | null;
  setUnit(unit: WeightUnit): void;
  setText(category: SpendingCategory, text: string): void;
  clearEdits(): void;
}

const NO_EDITS: Record<WeightUnit, Partial<Record<SpendingCategory, string>>> = {
  percent: {},
  amount: {},
};
const PERCENT_RANGE = { minimum: 0, maximum: 1000 };

/** Yields a weight; `null`, like a blank field, means no spending. */
function createWeightSchema(localizer: Localizer, unit: WeightUnit) {
  const valueSchema =
    unit === 'percent'
      ? createNumberSchema(localizer, PERCENT_RANGE)
      : createAmountSchema(localizer);
  return z
    .string()
    .refine(
      (text) => !/^\s*[-−]/.test(text),
      localizer.t('insights.personalInflation.negativeWeight'),
    )
    .transform((text) => (parseAmountKurus(text) === 0 ? null : text))
    .pipe(valueSchema.nullable());
}

/** Percent fields start from `storedWeights`; amount fields start blank. */
export function useSpendWeightForm(storedWeights: readonly SpendWeight[]): SpendWeightForm {
  const localizer = useLocalizer();
  const [unit, setUnit] = useState<WeightUnit>('percent');
  const [edits, setEdits] = useState(NO_EDITS);
  const schema = useMemo(() => createWeightSchema(localizer, unit), [localizer, unit]);
  const initialWeights = resolveWeights(storedWeights);

  const fields = SPENDING_CATEGORIES.map((category) => {
    const share = unit === 'percent' ? getShare(initialWeights, category) : 0;
    const text = edits[unit][category] ?? (share === 0 ? '' : localizer.formatNumber(share * 100));
    return { category, text, ...parseField(schema, text) };
  });

  function createDraft(): WeightDraft {
    if (fields.some(({ error }) => error !== undefined)) return { failure: 'invalidWeights' };
    const weights = normalizeWeights(
      (category) => fields.find((field) => field.category === category)?.value ?? 0,
    );
    return weights ? { weights } : { failure: 'allZero' };
  }

  const setText = useCallback(
    (category: SpendingCategory, text: string) =>
      setEdits((current) => ({ ...current, [unit]: { ...current[unit], [category]: text } })),
    [unit],
  );

  return {
    unit,
    fields,
    hasChanges: edits !== NO_EDITS,
    draft: edits[unit] === NO_EDITS[unit] ? null : createDraft(),
    setUnit,
    setText,
    clearEdits: () => setEdits(NO_EDITS),
  };
}
