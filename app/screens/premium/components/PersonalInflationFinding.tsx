import { Pill } from '../../../components/Pill';
import { useLocalizer } from '../../../context/LocalizerContext';
import { BASKET_YEAR, PRICE_GROUP_MONTH } from '../../../data/priceGroups';
import type { PersonalInflation } from '../../../domain/inflation/personalInflation';
import { getTrend } from '../../../domain/salary/trend';
import { FindingCard } from './FindingCard';

export function PersonalInflationFinding({ inflation }: { inflation: PersonalInflation }) {
  const { t, formatMonth, formatNumber, formatPercent } = useLocalizer();
  const { percent, officialPercent, isOfficialBasket } = inflation;
  const differencePoints = percent - officialPercent;
  return (
    <FindingCard
      period={t('insights.personalInflation.period', { month: formatMonth(PRICE_GROUP_MONTH) })}
      figure={formatPercent(percent)}
      sentence={
        isOfficialBasket
          ? t('insights.personalInflation.basketFinding', {
              year: BASKET_YEAR,
              percent: formatPercent(percent),
            })
          : t(`insights.personalInflation.findings.${getTrend(differencePoints)}`, {
              points: formatNumber(Math.abs(differencePoints)),
            })
      }
    >
      <Pill
        accent="onBrand"
        label={t('insights.personalInflation.official', {
          percent: formatPercent(officialPercent),
        })}
        className="mt-2.5 self-start"
      />
    </FindingCard>
  );
}
