import type { IsoDate } from '../../utils/isoDate';
import type { WorkSchedule } from '../calendar/workSchedule';
import type { PaydayRule } from '../payday/payday';

export interface Profile {
  fullName: string | null;
  jobTitle: string | null;
  employer: string | null;
  hireDate: IsoDate | null;
  birthDate: IsoDate | null;
  schedule: WorkSchedule;
  paydayRule: PaydayRule | null;
}
