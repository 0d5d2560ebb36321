import { useMemo } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../components/CardSegment';
import { IconButton } from '../../components/IconButton';
import { NoSalaryState } from '../../components/NoSalaryState';
import { ListScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import type { SalaryEntry } from '../../domain/salary/salaryEntry';
import { listSalaryChanges } from '../../domain/salary/salaryHistory';
import { useCurrentSalary } from '../../hooks/useCurrentSalary';
import type { ScreenProps } from '../../routes';
import { LatestChangeCard } from './components/LatestChangeCard';
import { SalaryChangeRow, type SalaryPeriod } from './components/SalaryChangeRow';

export function SalaryHistoryScreen({ navigation }: ScreenProps<'SalaryHistory'>) {
  const { t } = useLocalizer();
  const today = useToday();
  const currentSalary = useCurrentSalary();
  const entries = useUserData((userData) => userData.salaryEntries);
  const changes = useMemo(() => listSalaryChanges(entries), [entries]);

  function getPeriod(entry: SalaryEntry): SalaryPeriod {
    if (entry === currentSalary) return 'current';
    return entry.effectiveDate > today ? 'upcoming' : 'past';
  }

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('salary.history.title')}
          actions={
            changes.length > 0 && (
              <IconButton
                icon="add"
                variant="primary"
                label={t('salary.add')}
                onPress={() => navigation.navigate('SalaryEntryForm')}
              />
            )
          }
        />
      }
      data={changes}
      keyExtractor={({ entry }) => entry.id}
      ListHeaderComponent={
        changes[0] && (
          <View className="pb-3">
            <LatestChangeCard change={changes[0]} />
          </View>
        )
      }
      ListEmptyComponent={
        <NoSalaryState
          title={t('salary.history.emptyTitle')}
          message={t('salary.history.emptyMessage')}
        />
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === changes.length - 1}>
          <SalaryChangeRow change={item} period={getPeriod(item.entry)} />
        </CardSegment>
      )}
    />
  );
}
