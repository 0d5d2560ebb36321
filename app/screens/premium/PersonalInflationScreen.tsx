import { Keyboard } from 'react-native';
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
import { useSpendWeightForm } from './useSpendWeightForm';

export function PersonalInflationScreen() {
  const { t, formatMonth, formatPercent } = useLocalizer();
  const showToast = useToast();
  const updateUserData = useUpdateUserData();
  const storedWeights = useUserData((userData) => userData.spendWeights);
  const missingMonth = findFirstMissingMonth(PRICE_GROUP_MONTH, useToday());
  const form = useSpendWeightForm(storedWeights);
  const { discardSheet } = useDiscardGuard(form.hasChanges);

  const { draft } = form;
  const draftWeights = draft && 'weights' in draft ? draft.weights : null;
  const inflation = calculatePersonalInflation(draftWeights ?? storedWeights);

  async function storeWeights(spendWeights: SpendWeight[], toast: ToastContent) {
    if (!(await updateUserData(() => ({ spendWeights })))) return;
    Keyboard.dismiss();
    form.clearEdits();
    form.setUnit('percent');
    showToast(toast);
  }

  const saveDraft = () =>
    draftWeights && storeWeights(draftWeights, { message: t('insights.personalInflation.saved') });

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
      footer={
        draft && (
          <>
            {'failure' in draft ? (
              <FieldError message={t(`insights.personalInflation.${draft.failure}`)} />
            ) : (
              <ValueRow
                isTotal
                spacing="compact"
                label={t('insights.personalInflation.liveResult')}
                value={formatPercent(inflation.percent)}
              />
            )}
            <Button label={t('common.save')} isDisabled={!draftWeights} onPress={saveDraft} />
          </>
        )
      }
    >
      <PersonalInflationFinding inflation={inflation} />
      {missingMonth !== null && (
        <Footnote icon="hourglass-outline">
          {t('insights.personalInflation.missingMonths', { month: formatMonth(missingMonth) })}
        </Footnote>
      )}
      {storedWeights.length === 0 && (
        <Notice tone="info" icon="basket" message={t('insights.personalInflation.basketNotice')} />
      )}
      <ContributorsCard contributions={inflation.contributions} />
      <SpendWeightFields form={form} />
      {storedWeights.length > 0 && (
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
