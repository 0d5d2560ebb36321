import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useLocalizer } from '../../../context/LocalizerContext';

/** Stands in for the balance until there is a hire date. */
export function HireDatePrompt() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="airplane-outline"
      title={t('leave.balance.noHireDateTitle')}
      message={t('leave.balance.noHireDateMessage')}
    >
      <Button
        label={t('leave.setHireDate')}
        onPress={() => navigation.navigate('EmploymentDatesSettings')}
      />
    </EmptyState>
  );
}
