import { Footnote } from '../../components/Footnote';
import { AmountField } from '../../components/form/AmountField';
import { MissingDataCard } from '../../components/MissingDataCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { findSeveranceCap, LATEST_SEVERANCE_CAP } from '../../domain/payroll/severance';
import { calculateTerminationPay } from '../../domain/payroll/terminationPay';
import { MissingTariffCard } from './components/MissingTariffCard';
import { ResultCard } from './components/ResultCard';
import {
  describeCap,
  describeInvalidInput,
  describeTerminationPay,
} from './severance/describeTermination';
import { TerminationBreakdown } from './severance/TerminationBreakdown';
import { TerminationFields } from './severance/TerminationFields';
import { TerminationSummary } from './severance/TerminationSummary';
import { useTerminationForm } from './severance/useTerminationForm';

export function SeveranceScreen() {
  const localizer = useLocalizer();
  const { t, formatDateRange, formatMoney, formatMonth } = localizer;
  const form = useTerminationForm();
  const { input, tariffForm } = form;
  const { terminationDate } = form.selection;
  const pay = input && calculateTerminationPay(input);

  const knownCap = findSeveranceCap(terminationDate) ?? LATEST_SEVERANCE_CAP;
  const knownCapTexts = {
    amount: formatMoney(knownCap.capKurus),
    period: formatDateRange(knownCap),
  };
  const isCapOutdated = terminationDate > LATEST_SEVERANCE_CAP.end;
  const isCapMissing = isCapOutdated && Boolean(pay?.severance);
  const needsCap = pay !== null && (pay.isLowerBound || pay.cap.source === 'typed');
  const missingTitle = t('calculators.severance.missingTitle', {
    month: formatMonth(terminationDate),
  });
  const capSourceText =
    pay?.cap.source === 'typed'
      ? t('calculators.severance.typedCapSource', { amount: formatMoney(pay.cap.capKurus) })
      : t('calculators.severance.capSource', knownCapTexts);
  const hasTaxedPayment = Boolean(pay?.notice ?? pay?.unusedLeave);

  function describeResult() {
    if (form.hasError) return describeInvalidInput(localizer);
    return pay
      ? describeTerminationPay(localizer, pay)
      : describeCap(localizer, knownCap, isCapOutdated);
  }

  return (
    <Screen header={<ScreenHeader title={t('calculators.titles.severance')} />}>
      <ResultCard {...describeResult()} />
      <TerminationSummary pay={pay} />
      <TerminationFields form={form} />
      {isCapMissing && needsCap && (
        <MissingDataCard
          title={missingTitle}
          message={t('calculators.severance.missingMessage', knownCapTexts)}
        >
          <AmountField {...form.capProps} label={t('calculators.severance.typedCap')} />
        </MissingDataCard>
      )}
      {isCapMissing && !needsCap && (
        <Notice
          tone="info"
          title={missingTitle}
          message={t('calculators.severance.missingIrrelevant', { amount: knownCapTexts.amount })}
        />
      )}
      {hasTaxedPayment && <MissingTariffCard form={tariffForm} />}
      {input && pay && (
        <>
          <TerminationBreakdown input={input} pay={pay} />
          {hasTaxedPayment && <Footnote>{t('calculators.severance.taxAssumption')}</Footnote>}
          <Footnote>{`${tariffForm.sourceText} ${capSourceText}`}</Footnote>
        </>
      )}
    </Screen>
  );
}
