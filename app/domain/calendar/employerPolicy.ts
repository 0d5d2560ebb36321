/** How an employer counts leave, where the law leaves it to the contract. */
export interface EmployerPolicy {
  /** Each non-holiday Saturday between the first and last leave date costs a day. */
  countsSaturdayAsLeave: boolean;
  /** Leave on an eve costs as much as on an ordinary day. */
  countsEveAsFullDay: boolean;
  /** A holiday on a scheduled working day is off only between two leave dates. */
  worksOnPublicHolidays: boolean;
  /** Annual leave days in the contract; applies when above the statutory number. */
  contractualLeaveDays: number | null;
}

export const DEFAULT_EMPLOYER_POLICY: EmployerPolicy = {
  countsSaturdayAsLeave: false,
  countsEveAsFullDay: false,
  worksOnPublicHolidays: false,
  contractualLeaveDays: null,
};

/** The boolean fields of `EmployerPolicy`. */
export const POLICY_SWITCHES = [
  'countsSaturdayAsLeave',
  'countsEveAsFullDay',
  'worksOnPublicHolidays',
] as const;
