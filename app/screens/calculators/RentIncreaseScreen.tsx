import { useState } from 'react';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { PercentField } from '../../components/form/PercentField';
import { MissingDataCard } from '../../components/MissingDataCard';
import { PillTabs } from '../../components/PillTabs';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { LATEST_PRICE_INDEX_MONTH } from '../../domain/inflation/priceIndex';
import {
  calculateRentIncrease,
  getMaximumRentIncreasePercent,
  listLatestRentRates,
} from '../../domain/inflation/rentIncrease';
import type { UserData } from '../../domain/userData';
import { useCalculatorSchemas } from '../../hooks/useCalculatorSchemas';
import { hasFieldError, useParsedField } from '../../hooks/useParsedField';
import { shiftMonth, toIsoMonth } from '../../utils/isoDate';
import { ResultCard } from './components/ResultCard';
import { describeMissingRate, describeRentIncrease } from './rent/describeRent';
import { RentBreakdownCard } from './rent/RentBreakdownCard';

const LISTED_RATE_COUNT = 6;
/** A fixed number of decimals keeps the listed rates aligned. */
const RATE_DIGIT_COUNT = 2;

function selectRentKurus({ paymentReminders }: UserData): number | null {
  const rents = paymentReminders.filter(
    ({ kind, amountKurus }) => kind === 'rent' && amountKurus !== null,
  );
  return (rents.find(({ isActive }) => isActive) ?? rents[0])?.amountKurus ?? null;
}

export function RentIncreaseScreen() {
  const localizer = useLocalizer();
  const { t, formatAmountInput, formatMonth, formatPercent } = localizer;
  const schemas = useCalculatorSchemas();
  const [latestRates] = useState(() => listLatestRentRates(LISTED_RATE_COUNT));
  const [isResidential, setIsResidential] = useState(true);
  const [renewalDate, setRenewalDate] = useState(useToday());
  const renewalMonth = toIsoMonth(renewalDate);
  const rent = useParsedField(schemas.amount, {
    defaultText: formatAmountInput(useUserData(selectRentKurus)),
  });
  const contractRate = useParsedField(schemas.percent);
  const typedRate = useParsedField(schemas.percent, { scope: renewalMonth });

  const renewal = { renewalDate, isResidential };
  const contractPercent = contractRate.value;
  const isRateMissing = getMaximumRentIncreasePercent(renewal) === null;
  const increase = calculateRentIncrease({
    ...renewal,
    contractPercent,
    typedPercent: typedRate.value,
  });
  const hasError = hasFieldError(rent, contractRate);
  const rentKurus = hasError ? null : rent.value;
  const state = { renewalDate, rentKurus, contractPercent, hasError };
  const [latestRate] = latestRates;
  const result = increase
    ? describeRentIncrease(localizer, state, increase)
    : latestRate && describeMissingRate(localizer, state, latestRate);
  const month = formatMonth(renewalMonth);

  return (
    <Screen header={<ScreenHeader title={t('calculators.titles.rentIncrease')} />}>
      <PillTabs
        label={t('calculators.rent.propertyType')}
        options={[
          {
            value: true,
            label: t('calculators.rent.home'),
            icon: 'home-outline',
            selectedIcon: 'home',
          },
          {
            value: false,
            label: t('calculators.rent.workplace'),
            icon: 'storefront-outline',
            selectedIcon: 'storefront',
          },
        ]}
        value={isResidential}
        onChange={setIsResidential}
      />
      {result && <ResultCard {...result} />}
      {isRateMissing && (
        <MissingDataCard
          title={t('calculators.rent.missingTitle', { month })}
          message={t('calculators.rent.missingMessage')}
        >
          <PercentField
            {...typedRate.props}
            label={t('calculators.rent.typedPercent', { month })}
          />
        </MissingDataCard>
      )}
      <Card className="gap-3">
        <AmountField {...rent.props} label={t('calculators.rent.currentRent')} />
        <DateField
          label={t('calculators.rent.renewalDate')}
          value={renewalDate}
          onChange={setRenewalDate}
        />
        <PercentField
          {...contractRate.props}
          label={t('calculators.rent.contractPercent')}
          hint={t('calculators.rent.contractPercentHint')}
          isOptional
        />
      </Card>
      {increase && rentKurus !== null && (
        <RentBreakdownCard rentKurus={rentKurus} increase={increase} />
      )}
      <RowGroup title={t('calculators.rent.latestRates')}>
        {latestRates.map((rate) => (
          <ValueRow
            key={rate.renewalMonth}
            label={formatMonth(rate.renewalMonth)}
            value={formatPercent(rate.percent, RATE_DIGIT_COUNT, RATE_DIGIT_COUNT)}
          />
        ))}
      </RowGroup>
      <Footnote>{t('calculators.rent.fiveYearRule')}</Footnote>
      <Footnote>
        {isRateMissing && increase
          ? t('calculators.rent.typedSource', { month })
          : t('calculators.rent.bundledSource', {
              month: formatMonth(
                isRateMissing ? LATEST_PRICE_INDEX_MONTH : shiftMonth(renewalMonth, -1),
              ),
            })}
      </Footnote>
    </Screen>
  );
}
