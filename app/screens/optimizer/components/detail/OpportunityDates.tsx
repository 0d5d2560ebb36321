import { Notice } from '../../../../components/Notice';
import { RowGroup } from '../../../../components/RowGroup';
import { ValueRow } from '../../../../components/ValueRow';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { useUserData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import type { WorkCalendar } from '../../../../domain/calendar/workCalendar';
import { isJoinedAcrossSaturday } from '../../../../domain/leave/adjacentLeave';
import {
  categorizeDays,
  groupIntoSegments,
  isLeaveCategory,
} from '../../../../domain/optimizer/dayCategory';
import { getRequestDeadline, type Opportunity } from '../../../../domain/optimizer/opportunity';
import { getYear, type IsoDate } from '../../../../utils/isoDate';

/** With more segments, the first and last leave date are easier to read than the list. */
const MAXIMUM_SEGMENT_COUNT = 3;

interface OpportunityDatesProps {
  calendar: WorkCalendar;
  opportunity: Opportunity;
  returnDate: IsoDate;
}

export function OpportunityDates({
  calendar,
  opportunity: { leaveRange, schoolBreak },
  returnDate,
}: OpportunityDatesProps) {
  const { t, formatDate, formatDateRange } = useLocalizer();
  const today = useToday();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const currentYear = getYear(today);
  const deadline = getRequestDeadline(leaveRange.start);
  const deadlineText = formatDate(deadline, { currentYear });
  const hasDeadlinePassed = deadline < today;

  function formatLeaveDates() {
    const segments = groupIntoSegments(categorizeDays(calendar, leaveRange, leaveRange)).filter(
      ({ category }) => isLeaveCategory(category),
    );
    if (segments.length > MAXIMUM_SEGMENT_COUNT)
      return formatDateRange(leaveRange, { currentYear });
    return segments
      .map((segment) => {
        const dates = formatDateRange(segment, { currentYear });
        return segment.category === 'halfLeave' ? t('optimizer.detail.halfDay', { dates }) : dates;
      })
      .join(', ');
  }

  return (
    <>
      <RowGroup>
        <ValueRow label={t('optimizer.detail.leaveDates')} value={formatLeaveDates()} />
        <ValueRow
          label={t('optimizer.days.returnDay')}
          value={formatDate(returnDate, { currentYear, showsWeekday: true })}
        />
        <ValueRow
          label={t('optimizer.detail.requestDeadline')}
          value={
            hasDeadlinePassed
              ? t('optimizer.detail.deadlinePassed', { date: deadlineText })
              : deadlineText
          }
          color={hasDeadlinePassed ? 'amber-strong' : 'foreground'}
        />
        {schoolBreak && (
          <ValueRow
            label={t('optimizer.detail.schoolBreak')}
            value={t(`holidays.schoolBreaks.${schoolBreak.kind}`)}
            color="violet-strong"
          />
        )}
      </RowGroup>
      {hasDeadlinePassed && (
        <Notice tone="warning" icon="time" message={t('optimizer.detail.deadlinePassedMessage')} />
      )}
      {isJoinedAcrossSaturday(calendar, records, leaveRange) && (
        <Notice tone="info" message={t('leave.joinedAcrossSaturday')} />
      )}
    </>
  );
}
