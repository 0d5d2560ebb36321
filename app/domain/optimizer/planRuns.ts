import { type Candidates, containsHoliday, type Run } from './candidates';
import { getRunDaysOff, getRunHalfDays, type LeaveSlot, toHalfDays } from './leaveSlots';
import { getDaysOff, type PlanTable } from './planTable';

/** A cell of a plan table. */
interface PlanState {
  table: PlanTable;
  slotCount: number;
  budget: number;
}

interface PlanStep {
  run: Run;
  previousState: PlanState;
}

/**
 * Finds the shortest run that ends on the last slot of `state`, reaches its total and has more days
 * off than leave days. A run without that gain is returned only when the total requires it.
 */
function findFinalRun(
  slots: readonly LeaveSlot[],
  { table, slotCount, budget }: PlanState,
): PlanStep | null {
  const last = slots[slotCount - 1];
  if (!last) return null;
  const daysOff = getDaysOff(table, slotCount, budget);

  let fallbackStep: PlanStep | null = null;
  for (const { source, acceptsRun } of table.transitions) {
    for (let firstIndex = slotCount - 1; ; firstIndex--) {
      const first = slots[firstIndex];
      if (!first?.isAvailable) break;
      const previousBudget = budget - getRunHalfDays(first, last);
      if (previousBudget < source.minimumBudget) break;
      const total = getDaysOff(source, firstIndex - 1, previousBudget) + getRunDaysOff(first, last);
      // A run without a gain is extended only while it keeps the total.
      if (fallbackStep && total !== daysOff) break;
      if (total !== daysOff || !acceptsRun(first, last)) continue;
      const step: PlanStep = {
        run: [first, last],
        previousState: { table: source, slotCount: firstIndex - 1, budget: previousBudget },
      };
      if (toHalfDays(getRunDaysOff(first, last)) > getRunHalfDays(first, last)) return step;
      fallbackStep ??= step;
    }
  }
  return getDaysOff(table, slotCount - 1, budget) === daysOff ? null : fallbackStep;
}

/**
 * Walks back from `finalState` through optimal cells. Where the total is the same with and without an
 * ordinary run, it takes the run only to spend `ordinaryHalfDays` at an even pace over the period.
 */
function traceRuns(candidates: Candidates, finalState: PlanState, ordinaryHalfDays: number) {
  const runs: Run[] = [];
  let spentOrdinaryHalfDays = 0;
  let state = finalState;

  while (state.slotCount > 0) {
    const { table, slotCount, budget } = state;
    const step = findFinalRun(candidates.slots, state);
    state = { table, slotCount: slotCount - 1, budget };
    if (!step) continue;

    if (!containsHoliday(candidates, ...step.run)) {
      const halfDays = getRunHalfDays(...step.run);
      const isOptional =
        getDaysOff(table, slotCount - 1, budget) === getDaysOff(table, slotCount, budget);
      const pacedHalfDays = ordinaryHalfDays * (1 - slotCount / finalState.slotCount);
      if (isOptional && spentOrdinaryHalfDays + halfDays / 2 > pacedHalfDays) continue;
      spentOrdinaryHalfDays += halfDays;
    }
    runs.unshift(step.run);
    state = step.previousState;
  }
  return { runs, spentOrdinaryHalfDays };
}

/** Returns, in date order, the runs of the best plan of `table` that uses the least leave. */
export function selectPlanRuns(
  candidates: Candidates,
  table: PlanTable,
  maximumBudget: number,
): Run[] {
  const slotCount = candidates.slots.length;
  const daysOff = getDaysOff(table, slotCount, maximumBudget);
  if (daysOff <= 0) return [];

  let budget = maximumBudget;
  while (getDaysOff(table, slotCount, budget - 1) === daysOff) budget--;

  // The first trace measures the leave that goes to ordinary runs; the second spreads it.
  const finalState = { table, slotCount, budget };
  const { runs, spentOrdinaryHalfDays } = traceRuns(candidates, finalState, 0);
  return spentOrdinaryHalfDays === 0
    ? runs
    : traceRuns(candidates, finalState, spentOrdinaryHalfDays).runs;
}
