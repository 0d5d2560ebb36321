import { useMemo, useState } from 'react';
import { useUserData } from '../../../context/StoreContext';
import { createBookedPlan } from '../../../domain/leave/bookedPlan';
import type { Opportunity } from '../../../domain/optimizer/opportunity';
import type { YearPlan } from '../../../domain/optimizer/yearPlan';
import { useLeaveBalance } from '../../../hooks/useLeaveBalance';
import { useOpportunityRecords } from '../../../hooks/useOpportunityRecords';
import { getYear } from '../../../utils/isoDate';
import type { OptimizerQuery } from './useOptimizerQuery';

const NO_OPPORTUNITIES: readonly Opportunity[] = [];

/** A plan often leaves half a day of the balance, which fits no further break. */
const MINIMUM_PLANNABLE_DAYS = 1;

interface AddedPlan {
  addedPlan: YearPlan | null;
  setAddedPlan(plan: YearPlan): void;
  /** Returns to planning, until another plan is added or the app restarts. */
  dismissAddedPlan(): void;
}

/**
 * Adding a plan books its dates, and the optimizer would at once plan the same budget around them.
 * This returns the added plan for `year` instead, for as long as all of its records exist. Failing
 * that, as after a restart, the year's bookings are the plan when less than a day is left.
 */
export function useAddedPlan({ calendar, year, today }: OptimizerQuery): AddedPlan {
  const [plan, setAddedPlan] = useState<YearPlan | null>(null);
  const [dismissedYears, setDismissedYears] = useState<readonly number[]>([]);
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const balance = useLeaveBalance();

  const opportunities = plan?.opportunities ?? NO_OPPORTUNITIES;
  const { isAdded } = useOpportunityRecords(opportunities);
  const isForYear = opportunities.some(({ leaveRange }) => getYear(leaveRange.start) === year);

  const showsBookings =
    balance !== null &&
    balance.remainingDays < MINIMUM_PLANNABLE_DAYS &&
    !dismissedYears.includes(year);
  const bookedPlan = useMemo(
    () => (showsBookings ? createBookedPlan(calendar, records, { year, today }) : null),
    [showsBookings, calendar, records, year, today],
  );

  function dismissAddedPlan() {
    setAddedPlan(null);
    setDismissedYears([...dismissedYears, year]);
  }

  return { addedPlan: isAdded && isForYear ? plan : bookedPlan, setAddedPlan, dismissAddedPlan };
}
