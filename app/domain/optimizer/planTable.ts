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

/** From `sourceStart` to `sourceEnd`, raises `target[index + offset]` to `source[index] + addend`. */
function mergeMaximums(
  source: readonly number[],
  sourceStart: number,
  sourceEnd: number,
  addend: number,
  target: number[],
  offset: number,
) {
  for (let index = sourceStart; index <= sourceEnd; index++) {
    const total = (source[index] ?? IMPOSSIBLE) + addend;
    if (total > (target[index + offset] ?? IMPOSSIBLE)) target[index + offset] = total;
  }
}

/** Appends one row for each slot to `table`, which holds `firstRow` only. */
function fillRows(table: PlanTable, firstRow: number[], slots: readonly LeaveSlot[]) {
  const budget = firstRow.length - 1;
  // Indexed by the budget before the run minus `first.halfDaysBefore`, shifted to be non-negative.
  const shift = slots[slots.length - 1]?.halfDaysThrough ?? 0;
  const openRuns = new Array<number>(shift + budget + 1).fill(IMPOSSIBLE);
  const cursors = table.transitions.map((transition) => ({ ...transition, firstIndex: 0 }));

  /** Folds in each `first` that the cursor's transition accepts for the first time with `last`. */
  function openRunsTo(last: LeaveSlot, lastIndex: number, cursor: (typeof cursors)[number]) {
    const { rows, minimumBudget } = cursor.source;
    for (; cursor.firstIndex <= lastIndex; cursor.firstIndex++) {
      const first = slots[cursor.firstIndex];
      const row = rows[cursor.firstIndex === 0 ? 0 : cursor.firstIndex - 1];
      if (!first || !row || !cursor.acceptsRun(first, last)) return;
      const offset = shift - first.halfDaysBefore;
      mergeMaximums(row, minimumBudget, row.length - 1, -first.runStartIndex, openRuns, offset);
    }
  }

  function closeRuns(last: LeaveSlot, row: number[]) {
    const offset = shift - last.halfDaysThrough;
    const start = offset + table.minimumBudget;
    mergeMaximums(openRuns, start, offset + budget, last.runEndIndex + 1, row, -offset);
  }

  let row = firstRow;
  slots.forEach((last, lastIndex) => {
    if (last.isAvailable) {
      for (const cursor of cursors) openRunsTo(last, lastIndex, cursor);
      row = row.slice();
      closeRuns(last, row);
    } else {
      openRuns.fill(IMPOSSIBLE);
      for (const cursor of cursors) cursor.firstIndex = lastIndex + 1;
    }
    table.rows.push(row);
  });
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
  const firstRow = new Array<number>(budget + 1).fill(requiredRun ? IMPOSSIBLE : 0);
  const table: PlanTable = {
    rows: [firstRow],
    minimumBudget: requiredRun?.minimumHalfDays ?? 0,
    transitions: requiredRun ? [requiredRun] : [],
  };
  table.transitions.push({ source: table, acceptsRun });
  fillRows(table, firstRow, slots);
  return table;
}
