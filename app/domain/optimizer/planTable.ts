import type { LeaveSlot } from './leaveSlots';

/*
 * The year plan's dynamic program.
 *
 * `rows[n][budget]` is the most days off that the first `n` slots give for at most `budget` half
 * days. Either slot `n − 1` is worked, and the row equals the one before it, or it is the `last`
 * slot of a run. The slot before that run's `first` is worked, so the run adds
 *
 *     last.runEndIndex + 1 − first.runStartIndex    days off, for
 *     last.halfDaysThrough − first.halfDaysBefore   half days,
 *
 * to `rows[firstIndex − 1]`. Both terms split into a part of `first` and a part of `last`, so the
 * program never enumerates pairs. It folds each `first` once into `openRuns`, a running maximum, and
 * each `last` reads from it. The whole table takes O(slots × budget) steps.
 */

/** Far enough below zero that adding days off never makes it a possible total. */
const IMPOSSIBLE = -1_000_000;

/** Must hold for every longer run once it holds for a run. */
export type RunCondition = (first: LeaveSlot, last: LeaveSlot) => boolean;

/** A way to extend a plan of `source` by one run. */
export interface Transition {
  source: PlanTable;
  acceptsRun: RunCondition;
}

export interface RequiredRun extends Transition {
  minimumHalfDays: number;
}

export interface PlanTable {
  rows: number[][];
  /** No plan of this table costs less, so the loops start here. */
  minimumBudget: number;
  transitions: Transition[];
}

/** Returns the total of the first `slotCount` slots; it is negative when no plan exists. */
export function getDaysOff({ rows }: PlanTable, slotCount: number, budget: number): number {
  return rows[Math.max(slotCount, 0)]?.[budget] ?? IMPOSSIBLE;
}

/** Returns a function that, called for each slot in order, adds the runs ending there to `row`. */
function createRunScanner(
  slots: readonly LeaveSlot[],
  budget: number,
  minimumBudget: number,
  { source, acceptsRun }: Transition,
) {
  // Indexed by the budget before the run minus `first.halfDaysBefore`, shifted to be non-negative.
  const shift = slots[slots.length - 1]?.halfDaysThrough ?? 0;
  const openRuns = new Array<number>(shift + budget + 1).fill(IMPOSSIBLE);
  let firstIndex = 0;

  function openRun(first: LeaveSlot, sourceRow: number[]) {
    const { runStartIndex } = first;
    const offset = shift - first.halfDaysBefore;
    for (let spent = source.minimumBudget, length = sourceRow.length; spent < length; spent++) {
      const total = (sourceRow[spent] ?? IMPOSSIBLE) - runStartIndex;
      if (total > (openRuns[offset + spent] ?? IMPOSSIBLE)) openRuns[offset + spent] = total;
    }
  }

  function closeRuns(last: LeaveSlot, row: number[]) {
    const returnIndex = last.runEndIndex + 1;
    const offset = shift - last.halfDaysThrough;
    for (let spent = minimumBudget; spent <= budget; spent++) {
      const total = (openRuns[offset + spent] ?? IMPOSSIBLE) + returnIndex;
      if (total > (row[spent] ?? IMPOSSIBLE)) row[spent] = total;
    }
  }

  return function scanSlot(last: LeaveSlot, lastIndex: number, row: number[]) {
    if (!last.isAvailable) {
      openRuns.fill(IMPOSSIBLE);
      firstIndex = lastIndex + 1;
      return;
    }
    for (; firstIndex <= lastIndex; firstIndex++) {
      const first = slots[firstIndex];
      const sourceRow = source.rows[Math.max(firstIndex - 1, 0)];
      if (!first || !sourceRow || !acceptsRun(first, last)) break;
      openRun(first, sourceRow);
    }
    closeRuns(last, row);
  };
}

/**
 * Builds the table of the plans whose runs all satisfy `acceptsRun`. With `requiredRun`, a plan is a
 * plan of that transition's source, then one run that it accepts, then any further runs.
 */
export function createPlanTable(
  slots: readonly LeaveSlot[],
  budget: number,
  acceptsRun: RunCondition,
  requiredRun?: RequiredRun,
): PlanTable {
  let row = new Array<number>(budget + 1).fill(requiredRun ? IMPOSSIBLE : 0);
  const minimumBudget = requiredRun?.minimumHalfDays ?? 0;
  const table: PlanTable = {
    rows: [row],
    minimumBudget,
    transitions: requiredRun ? [requiredRun] : [],
  };
  table.transitions.push({ source: table, acceptsRun });
  const scanners = table.transitions.map((transition) =>
    createRunScanner(slots, budget, minimumBudget, transition),
  );

  slots.forEach((slot, slotIndex) => {
    row = row.slice();
    for (const scanSlot of scanners) scanSlot(slot, slotIndex, row);
    table.rows.push(row);
  });
  return table;
}
