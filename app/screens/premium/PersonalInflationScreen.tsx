import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { FieldError } from '../../components/form/FieldFrame';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUpdateUserData, useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { BASKET_YEAR, PRICE_GROUP_MONTH } from '../../data/priceGroups';
import { findFirstMissingMonth } from '../../domain/inflation/inflationRate';
import { calculatePersonalInflation } from '../../domain/inflation/personalInflation';
import type { SpendWeight } from '../../domain/inflation/spendWeight';
import { type ToastContent, useToast } from '../../hooks/useToast';
import { ContributorsCard } from './components/ContributorsCard';
import { PersonalInflationFinding } from './components/PersonalInflationFinding';
import { SpendWeightFields } from './components/SpendWeightFields';
import { useSpendWeightForm, type WeightDraft } from './useSpendWeightForm';

function DraftFooter({
  draft,
  onSave,
}: {
  draft: WeightDraft;
  onSave(weights: SpendWeight[]): unknown;
}) {
  const { t, formatPercent } = useLocalizer();
  const { weights, failure } = draft;
  return (
    <>
      {failure && (
        <View className="py-1.5">
          <FieldError message={t(`insights.personalInflation.${failure}`)} />
        </View>
      )}
      {weights && (
        <ValueRow
          isTotal
          spacing="compact"
          label={t('insights.personalInflation.liveResult')}
          value={formatPercent(calculatePersonalInflation(weights).percent)}
        />
      )}
      <Button
        label={t('common.save')}
        isDisabled={!weights}
        onPress={() => weights && onSave(weights)}
      />
    </>
  );
}

export function PersonalInflationScreen() {
  const { t, formatMonth, formatPercent } = useLocalizer();
  const showToast = useToast();
  const updateUserData = useUpdateUserData();
  const storedWeights = useUserData((userData) => userData.spendWeights);
  const missingMonth = findFirstMissingMonth(PRICE_GROUP_MONTH, useToday());
  const form = useSpendWeightForm(storedWeights);
  const { discardSheet } = useDiscardGuard(form.hasChanges);

  // Only the footer follows the draft: a card above the fields that changed height would move them.
  const inflation = calculatePersonalInflation(storedWeights);

  async function storeWeights(spendWeights: SpendWeight[], toast: ToastContent) {
    if (!(await updateUserData(() => ({ spendWeights })))) return;
    Keyboard.dismiss();
    form.clearEdits();
    form.setUnit('percent');
    showToast(toast);
  }

  function saveWeights(weights: SpendWeight[]) {
    const percent = formatPercent(calculatePersonalInflation(weights).percent);
    return storeWeights(weights, { message: t('insights.personalInflation.saved', { percent }) });
  }

  const resetWeights = () =>
    storeWeights([], {
      message: t('insights.personalInflation.resetDone'),
      action: {
        label: t('common.undo'),
        onPress: () => updateUserData(() => ({ spendWeights: storedWeights })),
      },
    });

  return (
    <Screen
      header={<ScreenHeader title={t('insights.titles.PersonalInflation')} />}
      footer={form.draft && <DraftFooter draft={form.draft} onSave={saveWeights} />}
    >
      <PersonalInflationFinding inflation={inflation} />
      {missingMonth !== null && (
        <Footnote icon="hourglass-outline">
          {t('insights.personalInflation.missingMonths', { month: formatMonth(missingMonth) })}
        </Footnote>
      )}
      {inflation.isOfficialBasket && (
        <Notice
          tone="info"
          icon="basket"
          title={t('insights.personalInflation.basketTitle')}
          message={t('insights.personalInflation.basketNotice')}
        />
      )}
      <ContributorsCard contributions={inflation.contributions} />
      <SpendWeightFields form={form} />
      {!inflation.isOfficialBasket && (
        <Button
          label={t('insights.personalInflation.reset')}
          variant="plain"
          onPress={resetWeights}
        />
      )}
      <Footnote>{`${t('insights.personalInflation.source', { year: BASKET_YEAR })} ${t('insights.informational')}`}</Footnote>
      {discardSheet}
    </Screen>
  );
}
