import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { AmountField } from '../../../components/form/AmountField';
import { SelectField } from '../../../components/form/SelectField';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { FieldRow } from '../components/FieldRow';
import { useMonthOptions } from './useMonthOptions';
import type { PayChangeForm } from './usePayChanges';

const MAXIMUM_CHANGE_COUNT = 16;
const CHANGE_KINDS = ['raise', 'bonus'] as const;

export function PayChangeFields({ form, startMonth }: { form: PayChangeForm; startMonth: number }) {
  const { t } = useLocalizer();
  const monthOptions = useMonthOptions();

  return (
    <>
      {form.drafts.map(({ id, kind, month, amountText, error }) => {
        const position = form.drafts.filter(
          (draft) => draft.kind === kind && draft.id <= id,
        ).length;
        const title = t(`calculators.grossNet.changeTitle.${kind}`, { position });
        const isIgnored = kind === 'bonus' && month < startMonth;
        return (
          <View key={id} className="rounded-xl border border-border px-3 pb-3">
            <View className="-mr-3 flex-row items-center">
              <Text role="heading" weight="semibold" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="plain"
                label={t('calculators.grossNet.removeChange', { label: title })}
                onPress={() => form.removeDraft(id)}
              />
            </View>
            <FieldRow>
              <SelectField
                label={t(`calculators.grossNet.changeMonth.${kind}`)}
                options={monthOptions}
                value={month}
                error={isIgnored ? t('calculators.grossNet.bonusBeforeStart') : undefined}
                onChange={(nextMonth) => form.updateDraft(id, { month: nextMonth })}
              />
              <AmountField
                label={t(`calculators.grossNet.changeAmount.${kind}.${form.basis}`)}
                value={amountText}
                error={error}
                onChange={(text) => form.updateDraft(id, { amountText: text })}
              />
            </FieldRow>
          </View>
        );
      })}
      {form.drafts.length < MAXIMUM_CHANGE_COUNT ? (
        <View className="flex-row flex-wrap gap-2">
          {CHANGE_KINDS.map((kind) => (
            <Button
              key={kind}
              label={t(`calculators.grossNet.addChange.${kind}`)}
              icon="add"
              variant="secondary"
              size="small"
              className="grow"
              onPress={() => form.addDraft(kind)}
            />
          ))}
        </View>
      ) : (
        <Footnote>
          {t('calculators.grossNet.changeLimit', { count: MAXIMUM_CHANGE_COUNT })}
        </Footnote>
      )}
    </>
  );
}
