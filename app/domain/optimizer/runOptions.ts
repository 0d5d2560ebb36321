import type { Candidates, Run } from './candidates';
import { type DayInterval, getRunDaysOff, getRunHalfDays, type LeaveSlot } from './leaveSlots';

/** Runs of equal cost and length, in date order. */
export type RunOption = Run[];

/** Returns the days on which a run that starts at `first` may end; `null` rules `first` out. */
type GetAllowedEnds = (first: LeaveSlot) => DayInterval | null;

/**
 * Returns, by rising cost, the runs within the budget that gain the most free days
 * (`daysOff − leaveDays`) at their cost, and more than every cheaper run.
 */
function findOptions(
  slots: readonly LeaveSlot[],
  budgetHalfDays: number,
  getAllowedEnds: GetAllowedEnds,
): RunOption[] {
  const bestByCost: ({ daysOff: number; runs: RunOption } | undefined)[] = [];

  slots.forEach((first, firstIndex) => {
    const allowedEnds = getAllowedEnds(first);
    if (!allowedEnds) return;
    // A run is dominated, and skipped, when it gains no more than an allowed run one slot shorter.
    const next = slots[firstIndex + 1];
    const isDominated = next && !first.isGainingStart && getAllowedEnds(next) !== null;
    const finalIndex = isDominated ? firstIndex : slots.length - 1;
    let hasShorterRun = false;

    for (let lastIndex = firstIndex; lastIndex <= finalIndex; lastIndex++) {
      const last = slots[lastIndex];
      if (!last?.isAvailable || last.runEndIndex > allowedEnds.endIndex) return;
      if (hasShorterRun ? !last.isGainingEnd : last.runEndIndex < allowedEnds.startIndex) continue;
      hasShorterRun = true;
      const halfDays = getRunHalfDays(first, last);
      if (halfDays > budgetHalfDays) return;

      const daysOff = getRunDaysOff(first, last);
      const best = bestByCost[halfDays];
      if (!best || daysOff > best.daysOff)
        bestByCost[halfDays] = { daysOff, runs: [[first, last]] };
      else if (daysOff === best.daysOff) best.runs.push([first, last]);
    }
  });

  const options: RunOption[] = [];
  let highestGain = 0;
  bestByCost.forEach((best, halfDays) => {
    if (!best || best.daysOff - halfDays / 2 <= highestGain) return;
    highestGain = best.daysOff - halfDays / 2;
    options.push(best.runs);
  });
  return options;
}

/** Returns the options among the runs that overlap `interval`. */
export function findOverlappingOptions(
  { slots }: Candidates,
  budgetHalfDays: number,
  interval: DayInterval,
): RunOption[] {
  const allowedEnds = { startIndex: interval.startIndex, endIndex: Infinity };
  const halfDaysBeforeInterval =
    slots.find((slot) => slot.runEndIndex >= interval.startIndex)?.halfDaysBefore ?? Infinity;
  return findOptions(slots, budgetHalfDays, (first) => {
    const canReachInterval = halfDaysBeforeInterval - first.halfDaysBefore < budgetHalfDays;
    return canReachInterval && first.runStartIndex <= interval.endIndex ? allowedEnds : null;
  });
}

/** Returns the options among the runs that contain no holiday. */
export function findOrdinaryOptions(
  { slots, holidays }: Candidates,
  budgetHalfDays: number,
): RunOption[] {
  return findOptions(slots, budgetHalfDays, (first) => {
    const nextHoliday = holidays.find(({ endIndex }) => endIndex >= first.runStartIndex);
    return { startIndex: first.dayIndex, endIndex: (nextHoliday?.startIndex ?? Infinity) - 1 };
  });
}
