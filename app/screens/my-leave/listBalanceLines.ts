import type { LeaveBalance } from '../../domain/leave/leaveBalance';
import type { Localizer } from '../../i18n/localizer';

/** Returns the lines that add up to `balance.remainingDays`. */
export function listBalanceLines(
  { t, formatNumber, formatSignedNumber }: Localizer,
  balance: LeaveBalance,
) {
  const signedLines = [
    { name: 'carriedOver', days: balance.carriedOverDays },
    { name: 'correction', days: -balance.unrecordedDays },
    { name: 'used', days: -balance.usedDays },
    { name: 'planned', days: -balance.plannedDays },
  ] as const;
  return [
    { name: 'entitlement' as const, value: formatNumber(balance.entitlementDays) },
    ...signedLines
      .filter(({ name, days }) => name !== 'correction' || days !== 0)
      .map(({ name, days }) => ({ name, value: formatSignedNumber(days) })),
  ].map((line) => ({ ...line, label: t(`leave.balance.${line.name}`) }));
}
