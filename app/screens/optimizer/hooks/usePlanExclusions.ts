import { useCallback } from 'react';
import { useLocalizer } from '../../../context/LocalizerContext';
import { LIMITS } from '../../../domain/limits';
import type { Opportunity } from '../../../domain/optimizer/opportunity';
import { useToast } from '../../../hooks/useToast';
import { type DateRange, getYear } from '../../../utils/isoDate';
import type { OptimizerQuery } from './useOptimizerQuery';
import type { UpdateSettings } from './useOptimizerSettings';

function omitRange(ranges: readonly DateRange[], { start, end }: DateRange): DateRange[] {
  return ranges.filter((range) => range.start !== start || range.end !== end);
}

/** The breaks that the user removed from the plan for `year`, and the actions that change them. */
export function usePlanExclusions(
  { year, today, excludedRanges = [] }: OptimizerQuery,
  updateSettings: UpdateSettings,
) {
  const { t, formatDateRange } = useLocalizer();
  const showToast = useToast();
  const upcomingRanges = excludedRanges.filter(({ end }) => end > today);
  const isAtLimit = upcomingRanges.length >= LIMITS.excludedRangeCount;

  const restoreRange = useCallback(
    (range: DateRange) =>
      updateSettings((settings) => ({ excludedRanges: omitRange(settings.excludedRanges, range) })),
    [updateSettings],
  );

  const excludeBreak = useCallback(
    (opportunity: Opportunity) => {
      if (isAtLimit) {
        const message = t('yearPlan.exclusionLimit', { count: LIMITS.excludedRangeCount });
        return showToast({ tone: 'error', message });
      }
      const { leaveRange } = opportunity;
      updateSettings((settings) => ({
        excludedRanges: [
          ...omitRange(settings.excludedRanges, leaveRange).filter(({ end }) => end > today),
          leaveRange,
        ],
      }));
      showToast({
        message: t('yearPlan.excludedToast', {
          dates: formatDateRange(opportunity, { currentYear: year }),
        }),
        action: { label: t('common.undo'), onPress: () => restoreRange(leaveRange) },
      });
    },
    [isAtLimit, today, year, t, formatDateRange, showToast, updateSettings, restoreRange],
  );

  return {
    excludedRanges: upcomingRanges.filter(({ start }) => getYear(start) === year),
    excludeBreak,
    restoreRange,
  };
}
