import { HOURS_PER_WORKING_DAY } from '../../data/leaveLaw';
import type { SpendWeight } from '../../domain/inflation/spendWeight';
import { type LeaveRecord, MAXIMUM_SPAN_DAYS } from '../../domain/leave/leaveRecord';
import type { LeaveTracking } from '../../domain/leave/leaveTracking';
import { sumField } from '../../domain/sums';

// Rules that the forms guarantee and the screens rely on, which an edited backup can break.

const MAXIMUM_HOURS = MAXIMUM_SPAN_DAYS * HOURS_PER_WORKING_DAY;
const MAXIMUM_CORRECTION_DAYS = 100_000;
const SHARE_SUM_TOLERANCE = 0.001;

export function hasConsistentHours({ type, hours }: LeaveRecord): boolean {
  return type === 'hourly' ? hours !== null && hours <= MAXIMUM_HOURS : hours === null;
}

export function hasBoundedCorrection({ correctionDays }: LeaveTracking): boolean {
  return Math.abs(correctionDays) <= MAXIMUM_CORRECTION_DAYS;
}

/** Whether `weights` is empty, or has distinct categories whose shares sum to 1. */
export function isCompleteBasket(weights: readonly SpendWeight[]): boolean {
  if (weights.length === 0) return true;
  const shareSum = sumField(weights, 'share');
  const categories = new Set(weights.map(({ category }) => category));
  return categories.size === weights.length && Math.abs(shareSum - 1) <= SHARE_SUM_TOLERANCE;
}
