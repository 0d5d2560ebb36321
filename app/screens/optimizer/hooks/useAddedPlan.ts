import { useState } from 'react';
import type { Opportunity } from '../../../domain/optimizer/opportunity';
import type { YearPlan } from '../../../domain/optimizer/yearPlan';
import { useOpportunityRecords } from '../../../hooks/useOpportunityRecords';
import { getYear } from '../../../utils/isoDate';

const NO_OPPORTUNITIES: readonly Opportunity[] = [];

/**
 * Adding a plan books its dates, and the optimizer would at once plan the same budget around them.
 * This returns the added plan for `year` instead, for as long as all of its records exist.
 */
export function useAddedPlan(
  year: number,
): [addedPlan: YearPlan | null, setAddedPlan: (plan: YearPlan | null) => void] {
  const [plan, setPlan] = useState<YearPlan | null>(null);
  const opportunities = plan?.opportunities ?? NO_OPPORTUNITIES;
  const { isAdded } = useOpportunityRecords(opportunities);
  const isForYear = opportunities.some(({ leaveRange }) => getYear(leaveRange.start) === year);
  return [isAdded && isForYear ? plan : null, setPlan];
}
