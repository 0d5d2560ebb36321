import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice';
import { useLocalizer } from '../../../context/LocalizerContext';

/** Says what the salary history is too short for, and opens the form for an earlier entry. */
export function ShortHistoryNotice({ message }: { message: string }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <Notice
      tone="info"
      icon="time"
      message={message}
      action={{
        label: t('salary.addEarlier'),
        onPress: () => navigation.navigate('SalaryEntryForm'),
      }}
    />
  );
}
