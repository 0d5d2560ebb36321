import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import {
  calculateDaysGained,
  type CardPlanInput,
  createStatementDayScorer,
  getFirstStatementCycle,
  type StatementDayScore,
} from '../../../domain/payments/cardDayPlanner';
import { StatementTimeline } from './StatementTimeline';

interface CurrentDayComparisonProps {
  input: CardPlanInput;
  score: StatementDayScore;
  currentDay: number;
}

/** Compares `score` with the statement day that the user's card has now. */
export function CurrentDayComparison({ input, score, currentDay }: CurrentDayComparisonProps) {
  const { t, formatSignedNumber } = useLocalizer();
  if (currentDay === score.statementDay)
    return <Notice tone="success" message={t('payments.planner.comparison.same')} />;

  const currentScore = createStatementDayScorer(input)(currentDay);
  const { meanDays, minimumDays } = calculateDaysGained(score, currentScore);
  const title =
    meanDays === 0
      ? t('payments.planner.comparison.equal')
      : t(`payments.planner.comparison.${meanDays > 0 ? 'gain' : 'loss'}`, {
          count: Math.abs(meanDays),
        });

  return (
    <>
      <Notice
        tone={meanDays > 0 ? 'success' : 'info'}
        title={title}
        message={t('payments.planner.comparison.worstMonth', {
          count: score.minimumDaysHeld,
          currentDays: currentScore.minimumDaysHeld,
          gain: formatSignedNumber(minimumDays),
        })}
      />
      <Text role="heading" weight="semibold" className="-mb-2">
        {t('payments.planner.comparison.timelineTitle')}
      </Text>
      <StatementTimeline cycle={getFirstStatementCycle(input, currentDay)} />
    </>
  );
}
