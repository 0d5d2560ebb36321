import { useMemo, useState } from 'react';
import { useLocalizer } from '../../../context/LocalizerContext';
import { LATEST_MINIMUM_WAGE } from '../../../domain/payroll/minimumWage';
import {
  findUnorderedLimitIndex,
  LATEST_BRACKET_LIMITS_KURUS,
  LATEST_TARIFF_YEAR,
  type TariffOverrides,
} from '../../../domain/payroll/tariff';
import { useCalculatorSchemas } from '../../../hooks/useCalculatorSchemas';
import { type ParsedField, useParsedField } from '../../../hooks/useParsedField';
import { parseField } from '../../../i18n/fieldSchemas';

type TariffField = ParsedField<number>['props'] & { label: string; hint: string };

export interface TariffForm {
  year: number;
  isMissing: boolean;
  overrides: TariffOverrides;
  fields: TariffField[];
  /** Names the tariff that the result uses. */
  sourceText: string;
}

/** The figures that the user types when `year` is past the bundled tariffs. */
export function useTariffOverrides(year: number): TariffForm {
  const { t, formatMoney } = useLocalizer();
  const schemas = useCalculatorSchemas();
  const minimumWage = useParsedField(schemas.amount, { scope: String(year) });
  const [limitTextsByYear, setLimitTextsByYear] = useState<Record<number, Record<number, string>>>(
    {},
  );
  const limitTexts = limitTextsByYear[year];

  const limits = useMemo(
    () =>
      LATEST_BRACKET_LIMITS_KURUS.map((_, index) =>
        parseField(schemas.amount, limitTexts?.[index] ?? ''),
      ),
    [limitTexts, schemas],
  );
  const unorderedIndex = findUnorderedLimitIndex(limits.map(({ value }) => value));
  const overrides = useMemo(
    () => ({
      minimumWageGrossKurus: minimumWage.value,
      bracketLimitsKurus: unorderedIndex === -1 ? limits.map(({ value }) => value) : [],
    }),
    [minimumWage.value, limits, unorderedIndex],
  );

  const formatLatestValue = (kurus: number) => `${LATEST_TARIFF_YEAR}: ${formatMoney(kurus)}`;
  const minimumWageField = {
    ...minimumWage.props,
    label: t('calculators.tariff.minimumWage', { year }),
    hint: formatLatestValue(LATEST_MINIMUM_WAGE.grossKurus),
  };
  const limitFields = LATEST_BRACKET_LIMITS_KURUS.map((latestKurus, index) => ({
    label: t('calculators.tariff.bracketLimit', { position: index + 1 }),
    hint: formatLatestValue(latestKurus),
    value: limitTexts?.[index] ?? '',
    error:
      limits[index]?.error ??
      (index === unorderedIndex ? t('calculators.tariff.unorderedLimit') : undefined),
    onChange: (text: string) =>
      setLimitTextsByYear((texts) => ({ ...texts, [year]: { ...texts[year], [index]: text } })),
  }));

  const isMissing = year > LATEST_TARIFF_YEAR;
  return {
    year,
    isMissing,
    overrides,
    fields: [minimumWageField, ...limitFields],
    sourceText: isMissing
      ? t('calculators.tariff.estimatedSource', { year, latestYear: LATEST_TARIFF_YEAR })
      : t('calculators.tariff.bundledSource', { year }),
  };
}
