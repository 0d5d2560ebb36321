import { useMemo, useState } from 'react';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { RadioList } from '../../../components/RadioList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { hasHolidayTable } from '../../../domain/calendar/holidays';
import type { PaydayRule } from '../../../domain/payday/payday';
import {
  DEFAULT_STATEMENT_TO_DUE_DAYS,
  getFirstStatementCycle,
  getReminderDueDay,
  MAXIMUM_STATEMENT_TO_DUE_DAYS,
  rankStatementDays,
} from '../../../domain/payments/cardDayPlanner';
import { createNumberSchema, parseField } from '../../../i18n/fieldSchemas';
import { getDay, getYear } from '../../../utils/isoDate';
import { createDayOfMonthSchema } from '../reminderFormSchema';
import { CardReminderButton } from './CardReminderButton';
import { CurrentDayComparison } from './CurrentDayComparison';
import { StatementTimeline } from './StatementTimeline';
import { SuggestionCard } from './SuggestionCard';

const OPTION_COUNT = 3;
const GAP_RANGE = { minimum: 1, maximum: MAXIMUM_STATEMENT_TO_DUE_DAYS, isInteger: true };

/** The planner for a user who has a payday. */
export function CardPlan({ paydayRule }: { paydayRule: PaydayRule }) {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const today = useToday();
  const [gapText, setGapText] = useState(String(DEFAULT_STATEMENT_TO_DUE_DAYS));
  const [currentDayText, setCurrentDayText] = useState('');
  const [selectedRank, setSelectedRank] = useState(0);
  const gap = parseField(createNumberSchema(localizer, GAP_RANGE), gapText);
  const currentDay = parseField(createDayOfMonthSchema(localizer), currentDayText);

  // The plan keeps the last valid gap, so that the screen does not collapse under a half-typed field.
  const [statementToDueDays, setStatementToDueDays] = useState(DEFAULT_STATEMENT_TO_DUE_DAYS);
  if (gap.value !== null && gap.value !== statementToDueDays) setStatementToDueDays(gap.value);

  const input = useMemo(
    () => ({ paydayRule, today, statementToDueDays }),
    [paydayRule, today, statementToDueDays],
  );
  const scores = useMemo(() => rankStatementDays(input).slice(0, OPTION_COUNT), [input]);
  const score = scores[selectedRank];
  if (!score) return null;

  const dueDay = getReminderDueDay(score.statementDay, statementToDueDays);
  const cycle = getFirstStatementCycle(input, score.statementDay);
  const nextYear = getYear(today) + 1;
  const options = scores.map(({ statementDay, minimumDaysHeld, meanDaysHeld }, rank) => ({
    value: rank,
    label: t('payments.planner.optionLabel', {
      statementDay,
      dueDay: getReminderDueDay(statementDay, statementToDueDays),
    }),
    description: t('payments.planner.optionDescription', {
      count: minimumDaysHeld,
      mean: formatNumber(meanDaysHeld, 1),
    }),
  }));

  return (
    <Screen
      header={<ScreenHeader title={t('payments.planner.title')} />}
      footer={<CardReminderButton dueDay={dueDay} isDisabled={gap.value === null} />}
    >
      <SuggestionCard score={score} dueDay={dueDay} isBest={selectedRank === 0} />
      {!hasHolidayTable(nextYear) && (
        <Notice
          tone="warning"
          message={t('payments.planner.missingHolidays', { year: nextYear })}
        />
      )}
      <Card title={t('payments.planner.timeline.title')} className="gap-3">
        <StatementTimeline cycle={cycle} />
        {getDay(cycle.dueDate) !== dueDay && (
          <Footnote>{t('payments.planner.timeline.dueDateMoved')}</Footnote>
        )}
        <Text variant="footnote" color="muted">
          {t('payments.planner.timeline.explanation')}
        </Text>
      </Card>
      <Card title={t('payments.planner.optionsTitle')} padding="none" className="px-4 pb-1 pt-4">
        <RadioList
          label={t('payments.planner.optionsTitle')}
          options={options}
          value={selectedRank}
          onChange={setSelectedRank}
        />
      </Card>
      <Card title={t('payments.planner.cardTitle')} className="gap-4">
        <TextField
          label={t('payments.planner.gap')}
          suffix={t('payments.planner.gapSuffix')}
          inputMode="numeric"
          value={gapText}
          error={gap.value === null ? (gap.error ?? t('common.validation.required')) : undefined}
          onChange={setGapText}
        />
        <TextField
          label={t('payments.planner.currentDay')}
          isOptional
          hint={t('payments.planner.currentDayHint')}
          inputMode="numeric"
          value={currentDayText}
          error={currentDay.error}
          onChange={setCurrentDayText}
        />
        {currentDay.value !== null && (
          <CurrentDayComparison input={input} score={score} currentDay={currentDay.value} />
        )}
      </Card>
      <Footnote>{t('payments.planner.footnote')}</Footnote>
    </Screen>
  );
}
