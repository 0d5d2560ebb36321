import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { useLocalizer } from '../../../context/LocalizerContext';
import { LAST_HOLIDAY_YEAR } from '../../../data/holidays';

/** Shown when `year` has no holiday table. */
export function MissingYearScreen({ year }: { year: number }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <Screen header={<TabHeader title={t('optimizer.title')} />}>
      <EmptyState
        icon="cloud-download-outline"
        accent="amber"
        title={t('optimizer.missingYear.title', { year })}
        message={t('optimizer.missingYear.message', { lastYear: LAST_HOLIDAY_YEAR })}
      >
        <Button
          variant="secondary"
          label={t('optimizer.missingYear.action')}
          onPress={() => navigation.navigate('ReferenceData')}
        />
      </EmptyState>
    </Screen>
  );
}
