import { useState } from 'react';
import { Button } from '../../../components/Button';
import { AmountField } from '../../../components/form/AmountField';
import { MissingDataCard } from '../../../components/MissingDataCard';
import { useLocalizer } from '../../../context/LocalizerContext';
import { LATEST_MINIMUM_WAGE } from '../../../domain/payroll/minimumWage';
import { LATEST_TARIFF_YEAR } from '../../../domain/payroll/tariff';
import type { TariffForm } from '../hooks/useTariffOverrides';

export function MissingTariffCard({ form }: { form: TariffForm }) {
  const { t, formatMoney } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!form.isMissing) return null;

  return (
    <MissingDataCard
      title={t('calculators.tariff.missingTitle', { year: form.year })}
      message={t('calculators.tariff.missingMessage', {
        latestYear: LATEST_TARIFF_YEAR,
        minimumWage: formatMoney(LATEST_MINIMUM_WAGE.grossKurus),
      })}
    >
      {isExpanded ? (
        form.fields.map((field) => <AmountField key={field.label} {...field} />)
      ) : (
        <Button
          label={t('calculators.tariff.enterFigures')}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </MissingDataCard>
  );
}
