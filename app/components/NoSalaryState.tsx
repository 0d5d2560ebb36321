import { useNavigation } from '@react-navigation/native';
import { useLocalizer } from '../context/LocalizerContext';
import { useUserData } from '../context/StoreContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Stands in for a result that needs a salary in effect today. */
export function NoSalaryState({ title, message }: { title: string; message: string }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const hasUpcomingSalary = useUserData((userData) => userData.salaryEntries.length > 0);
  return (
    <EmptyState
      icon="wallet-outline"
      title={title}
      message={hasUpcomingSalary ? t('salary.empty.upcomingMessage') : message}
    >
      <Button
        label={t('salary.add')}
        icon="add"
        onPress={() => navigation.navigate('SalaryEntryForm')}
      />
    </EmptyState>
  );
}
