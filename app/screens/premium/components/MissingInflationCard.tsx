import { PercentField } from '../../../components/form/PercentField';
import { MissingDataCard } from '../../../components/MissingDataCard';
import { useLocalizer } from '../../../context/LocalizerContext';
import { findInflationPercent } from '../../../domain/inflation/inflationRate';
import { LATEST_PRICE_INDEX_MONTH } from '../../../domain/inflation/priceIndex';
import type { IsoMonth } from '../../../utils/isoDate';
import type { TypedInflation } from '../useTypedInflation';

interface MissingInflationCardProps {
  missingMonth: IsoMonth;
  message: string;
  fieldLabel: string;
  typedInflation: TypedInflation;
}

/** Names the missing price index and the latest bundled one, and accepts a typed rate. */
export function MissingInflationCard({
  missingMonth,
  message,
  fieldLabel,
  typedInflation,
}: MissingInflationCardProps) {
  const { t, formatMonth, formatPercent } = useLocalizer();
  const latestPercent = findInflationPercent(LATEST_PRICE_INDEX_MONTH, 1);
  return (
    <MissingDataCard
      title={t('insights.missingInflation.title', { month: formatMonth(missingMonth) })}
      message={message}
    >
      <PercentField
        {...typedInflation.props}
        label={fieldLabel}
        hint={
          latestPercent === null
            ? undefined
            : t('insights.missingInflation.latest', {
                percent: formatPercent(latestPercent),
                month: formatMonth(LATEST_PRICE_INDEX_MONTH),
              })
        }
      />
    </MissingDataCard>
  );
}
