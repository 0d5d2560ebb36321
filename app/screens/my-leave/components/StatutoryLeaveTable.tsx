import { RowGroup } from '../../../components/RowGroup';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { AGE_MINIMUM, SENIORITY_TIERS } from '../../../data/leaveLaw';

export function StatutoryLeaveTable() {
  const { t } = useLocalizer();
  return (
    <RowGroup title={t('leave.explanation.lawTitle')}>
      {SENIORITY_TIERS.map(({ firstServiceYear: firstYear, days }, index) => {
        const nextTier = SENIORITY_TIERS[index + 1];
        const label = nextTier
          ? t('leave.explanation.seniorityRange', {
              firstYear,
              lastYear: nextTier.firstServiceYear - 1,
            })
          : t('leave.explanation.seniorityFrom', { firstYear });
        return (
          <ValueRow key={firstYear} label={label} value={t('common.dayCount', { count: days })} />
        );
      })}
      <ValueRow
        label={t('leave.explanation.ageRule', AGE_MINIMUM)}
        value={t('leave.explanation.atLeast', { count: AGE_MINIMUM.days })}
      />
    </RowGroup>
  );
}
