import { NoSalaryState } from '../../../components/NoSalaryState';
import { useLocalizer } from '../../../context/LocalizerContext';

export function NoSalaryInsight() {
  const { t } = useLocalizer();
  return (
    <NoSalaryState title={t('insights.noSalary.title')} message={t('insights.noSalary.message')} />
  );
}
