import { RowGroup } from '../../../components/RowGroup';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import type { LeaveRequest } from '../../../domain/letter/leaveRequest';
import { getYear } from '../../../utils/isoDate';
import { summarizeLeave } from '../letterText';

/** Repeats the letter's facts at a readable size, in the language of the app. */
export function RequestSummary({ request }: { request: LeaveRequest }) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const currentYear = getYear(useToday());
  return (
    <RowGroup>
      <ValueRow
        label={t(`leave.types.${request.type}`)}
        value={summarizeLeave(localizer, request, currentYear)}
      />
      {request.returnDate !== null && (
        <ValueRow
          label={t('letter.document.returnDate')}
          value={formatDate(request.returnDate, { currentYear, showsWeekday: true })}
        />
      )}
    </RowGroup>
  );
}
