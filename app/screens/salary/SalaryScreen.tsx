import { useNavigation } from '@react-navigation/native';
import { RefreshControl } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MissingMinimumWageNotice } from '../../components/MissingMinimumWageNotice';
import { NoSalaryState } from '../../components/NoSalaryState';
import { RateNotice } from '../../components/RateNotice';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../context/LocalizerContext';
import { useTheme } from '../../context/ThemeContext';
import { useCurrentSalary } from '../../hooks/useCurrentSalary';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRateState } from '../../hooks/useRates';
import { CalculatorGrid } from './components/CalculatorGrid';
import { ConversionTiles } from './components/ConversionTiles';
import { PremiumCards } from './components/PremiumCards';
import { RateRefreshRow } from './components/RateRefreshRow';
import { SalaryHero } from './components/SalaryHero';

export function SalaryScreen() {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const salary = useCurrentSalary();
  const [handlePull, isPulling] = useExclusiveAction(useRateState((state) => state.refreshRates));

  return (
    <Screen
      header={
        <TabHeader
          title={t('salary.title')}
          actions={
            <IconButton
              icon="time-outline"
              label={t('salary.history.title')}
              onPress={() => navigation.navigate('SalaryHistory')}
            />
          }
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isPulling}
          onRefresh={handlePull}
          tintColor={colors.muted}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      {salary ? (
        <>
          <SalaryHero netKurus={salary.netKurus} />
          <ConversionTiles netKurus={salary.netKurus} />
          <RateRefreshRow />
          <RateNotice />
          <MissingMinimumWageNotice />
        </>
      ) : (
        <NoSalaryState title={t('salary.empty.title')} message={t('salary.empty.message')} />
      )}
      <Text role="heading" variant="heading" className="pt-1">
        {t('salary.calculators')}
      </Text>
      <CalculatorGrid />
      <Text role="heading" variant="heading" className="pt-1">
        {t('salary.premium.title')}
      </Text>
      <PremiumCards />
    </Screen>
  );
}
