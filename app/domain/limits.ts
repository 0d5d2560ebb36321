/** Upper bounds on input. Forms, storage and backup import all enforce these values. */
export const LIMITS = {
  amountKurus: 10_000_000_000,
  nameLength: 80,
  noteLength: 280,
  leaveRecordCount: 2000,
  salaryEntryCount: 600,
  paymentReminderCount: 100,
  /** Company days off and blocked dates together. */
  markedDateCount: 500,
  excludedRangeCount: 366,
  contractualLeaveDays: 365,
  backupFileBytes: 5 * 1024 * 1024,
} as const;
