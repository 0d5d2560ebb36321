import type { Opportunity } from '../../domain/optimizer/opportunity';
import type { Localizer } from '../../i18n/localizer';

const MAXIMUM_NAMED_HOLIDAY_COUNT = 2;
const MAXIMUM_SHORT_BREAK_DAYS = 6;

/** Names a break after its holidays, otherwise its school break, otherwise its length. */
export function getBreakName(
  { t }: Localizer,
  { holidays, schoolBreak, daysOff }: Pick<Opportunity, 'holidays' | 'schoolBreak' | 'daysOff'>,
): string {
  const names = holidays.map(({ id }) => t(`holidays.shortNames.${id}`));
  const [name] = names;
  if (name !== undefined) {
    return names.length > MAXIMUM_NAMED_HOLIDAY_COUNT
      ? t('optimizer.names.manyHolidays', { name, count: names.length - 1 })
      : names.join(' + ');
  }
  if (schoolBreak) return t(`holidays.schoolBreaks.${schoolBreak.kind}`);
  return t(`optimizer.names.${daysOff > MAXIMUM_SHORT_BREAK_DAYS ? 'longBreak' : 'shortBreak'}`);
}

/** `1.5 leave days for 9 days off`. */
export function describeExchange(
  { t }: Localizer,
  { leaveDays, daysOff }: Pick<Opportunity, 'leaveDays' | 'daysOff'>,
): string {
  const unit = t('optimizer.daysOffUnit', { count: daysOff });
  return t('optimizer.exchange', { count: leaveDays, daysOff, unit });
}

/** `1.5 → 9`. */
export function formatExchange({ formatNumber }: Localizer, { leaveDays, daysOff }: Opportunity) {
  return `${formatNumber(leaveDays)} → ${daysOff}`;
}
