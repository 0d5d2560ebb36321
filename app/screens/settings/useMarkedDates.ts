import { useMemo } from 'react';
import { useLocalizer } from '../../context/LocalizerContext';
import { useAppStore, useUpdateUserData, useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import {
  addMarkedRange,
  countAvailableDates,
  findMarkedRangeError,
  listMarkedRanges,
  type MarkedList,
  removeMarkedRange,
} from '../../domain/calendar/markedDates';
import { LIMITS } from '../../domain/limits';
import { useToast } from '../../hooks/useToast';
import type { DateRange } from '../../utils/isoDate';

/** Returns the merged ranges of `list` and the actions that change it. */
export function useMarkedDates(list: MarkedList) {
  const { t, formatDateRange } = useLocalizer();
  const today = useToday();
  const store = useAppStore();
  const updateUserData = useUpdateUserData();
  const showToast = useToast();
  const dates = useUserData((userData) => userData[list]);
  const ranges = useMemo(() => listMarkedRanges(dates, today), [dates, today]);

  /** Reads the latest data, because an undo action outlives the render that created it. */
  function findErrorMessage(range: DateRange): string | null {
    const { userData } = store.getState();
    const error = findMarkedRangeError(userData, list, range);
    const values = { limit: LIMITS.markedDateCount, count: countAvailableDates(userData) };
    return error && t(`settings.markedDates.errors.${error}`, values);
  }

  async function addRange(range: DateRange): Promise<boolean> {
    const isSaved = await updateUserData((userData) => ({
      [list]: addMarkedRange(userData[list], range),
    }));
    if (isSaved)
      showToast({ message: t('settings.markedDates.added', { dates: formatDateRange(range) }) });
    return isSaved;
  }

  function restoreRange(range: DateRange) {
    const message = findErrorMessage(range);
    return message === null ? addRange(range) : showToast({ tone: 'error', message });
  }

  async function removeRange(range: DateRange) {
    const isSaved = await updateUserData((userData) => ({
      [list]: removeMarkedRange(userData[list], range),
    }));
    if (!isSaved) return;
    showToast({
      message: t('settings.markedDates.removed', { dates: formatDateRange(range) }),
      action: { label: t('common.undo'), onPress: () => restoreRange(range) },
    });
  }

  return { dateCount: dates.length, ranges, findErrorMessage, addRange, removeRange };
}
