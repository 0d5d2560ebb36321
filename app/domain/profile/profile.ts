import type { IsoDate } from '../../utils/isoDate';
import type { WorkSchedule } from '../calendar/workSchedule';
import type { PaydayRule } from '../payday/payday';

export interface Profile {
  fullName: string | null;
  jobTitle: string | null;
  employer: string | null;
  /** Once `true`, a letter no longer asks for a missing name, job title or employer. */
  hasAnsweredLetterForm: boolean;
  hireDate: IsoDate | null;
  birthDate: IsoDate | null;
  schedule: WorkSchedule;
  paydayRule: PaydayRule | null;
}

export function needsLetterForm({
  fullName,
  jobTitle,
  employer,
  hasAnsweredLetterForm,
}: Profile): boolean {
  return !hasAnsweredLetterForm && [fullName, jobTitle, employer].includes(null);
}
