import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { AmountField } from '../../../components/form/AmountField';
import { PercentField } from '../../../components/form/PercentField';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { getGroupChangePercent } from '../../../domain/inflation/personalInflation';
import { type SpendWeightForm, WEIGHT_UNITS, type WeightField } from '../useSpendWeightForm';

/** The width that keeps a field's label on one line at font scale 1. */
const MINIMUM_FIELD_WIDTH = 150;

/** Memoized, so that a keystroke renders one field and not all 13. */
const CategoryField = memo(function CategoryField({
  category,
  text,
  error,
  unit,
  setText,
}: WeightField & Pick<SpendWeightForm, 'unit' | 'setText'>) {
  const { t, formatSignedPercent } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const fieldProps = {
    label: t(`insights.personalInflation.categories.${category}`),
    hint: t('insights.personalInflation.groupChange', {
      percent: formatSignedPercent(getGroupChangePercent(category)),
    }),
    value: text,
    error,
    onChange: (nextText: string) => setText(category, nextText),
  };
  return (
    <View className="shrink grow" style={{ flexBasis: MINIMUM_FIELD_WIDTH * fontScale }}>
      {unit === 'amount' ? <AmountField {...fieldProps} /> : <PercentField {...fieldProps} />}
    </View>
  );
});

export function SpendWeightFields({ form }: { form: SpendWeightForm }) {
  const { t } = useLocalizer();
  const { unit, fields, setUnit, setText } = form;
  const title = t('insights.personalInflation.spending');
  return (
    <Card title={title} className="gap-2">
      <ChipGroup
        layout="wrap"
        label={title}
        options={WEIGHT_UNITS.map((value) => ({
          value,
          label: t(`insights.personalInflation.units.${value}`),
        }))}
        value={unit}
        onChange={setUnit}
      />
      <Text variant="footnote" color="muted">
        {t(`insights.personalInflation.instructions.${unit}`)}
      </Text>
      <View className="flex-row flex-wrap gap-3 pt-1">
        {fields.map(({ category, text, error }) => (
          <CategoryField
            key={category}
            category={category}
            text={text}
            error={error}
            unit={unit}
            setText={setText}
          />
        ))}
      </View>
    </Card>
  );
}
