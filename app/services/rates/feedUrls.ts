import { moveToBankingDay } from '../../domain/calendar/bankingDays';
import {
  fromDayIndex,
  getIstanbulHour,
  type IsoDate,
  toDayIndex,
  toIstanbulDate,
} from '../../utils/isoDate';

const ORIGIN = 'https://www.tcmb.gov.tr';
const GOLD_HOURS = [15, 14, 13, 12, 11, 10];
const BANKING_DAY_COUNT = 3;
const MAXIMUM_GOLD_URL_COUNT = 2 * GOLD_HOURS.length;

/** Returns the last `BANKING_DAY_COUNT` banking days on or before `date`, latest first. */
function listBankingDates(date: IsoDate): IsoDate[] {
  let dayIndex = toDayIndex(date) + 1;
  return Array.from({ length: BANKING_DAY_COUNT }, () => {
    dayIndex = moveToBankingDay(dayIndex - 1, 'backward');
    return fromDayIndex(dayIndex);
  });
}

/** Returns `YYYYMM/DDMMYYYY`. */
function formatArchivePath(date: IsoDate): string {
  const [year, month, day] = date.split('-');
  return `${year}${month}/${day}${month}${year}`;
}

/** Returns the URLs to try, in order. The archive has no bulletin for an eve, which is a banking day. */
export function listBulletinUrls(date: IsoDate, now: Date): string[] {
  if (date >= toIstanbulDate(now)) return [`${ORIGIN}/kurlar/today.xml`];
  return listBankingDates(date).map(
    (bankingDate) => `${ORIGIN}/kurlar/${formatArchivePath(bankingDate)}.xml`,
  );
}

/** Returns the URLs to try, in order: the hourly feed has no URL for its latest file. */
export function listGoldUrls(date: IsoDate, now: Date): string[] {
  const today = toIstanbulDate(now);
  const currentHour = getIstanbulHour(now);
  return listBankingDates(date)
    .flatMap((bankingDate) =>
      GOLD_HOURS.filter((hour) => bankingDate < today || hour <= currentHour).map(
        (hour) => `${ORIGIN}/reeskontkur/${formatArchivePath(bankingDate)}-${hour}00.xml`,
      ),
    )
    .slice(0, MAXIMUM_GOLD_URL_COUNT);
}
