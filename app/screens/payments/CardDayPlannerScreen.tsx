import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import type { ScreenProps } from '../../routes';
import { CardPlan } from './components/CardPlan';

export function CardDayPlannerScreen({ navigation }: ScreenProps<'CardDayPlanner'>) {
  const { t } = useLocalizer();
  const paydayRule = useUserData((userData) => userData.profile.paydayRule);
  if (paydayRule) return <CardPlan paydayRule={paydayRule} />;
  return (
    <Screen header={<ScreenHeader title={t('payments.planner.title')} />}>
      <EmptyState
        icon="wallet-outline"
        accent="green"
        title={t('payments.planner.noPaydayTitle')}
        message={t('payments.planner.noPaydayMessage')}
      >
        <Button
          label={t('payments.setPayday')}
          onPress={() => navigation.navigate('PaydaySettings')}
        />
      </EmptyState>
    </Screen>
  );
}
