import {
  type DateRange,
  getDay,
  getMonth,
  getWeekdayIndex,
  getYear,
  type IsoDate,
  type IsoMonth,
  toDayIndex,
} from '../utils/isoDate';
import type { Language } from './translationTypes';

type NameWidth = 'long' | 'short';

export interface DateFormatOptions {
  /** The year is left out when the date lies in `currentYear`. */
  currentYear?: number;
  showsWeekday?: boolean;
}

export interface DateFormatter {
  /** `10 Ocak 2027`, `10 Ocak` or `10 Ocak, Pazar`. */
  formatDate(date: IsoDate, options?: DateFormatOptions): string;
  /** `6–14 Mart 2027` or `28 Ağustos – 5 Eylül`. */
  formatDateRange(range: DateRange, options?: Pick<DateFormatOptions, 'currentYear'>): string;
  /** `Mart 2027`. */
  formatMonth(month: IsoMonth | IsoDate, width?: NameWidth): string;
  /** `month` is 1 to 12. */
  getMonthName(month: number, width?: NameWidth): string;
  /** `weekdayIndex` is 0 for Monday. */
  getWeekdayName(weekdayIndex: number, width?: NameWidth): string;
}

// Name tables replace date-fns `format`, which is too slow on Hermes for calendars and long lists.
const MONTH_NAMES = {
  tr: {
    long: 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık'.split(' '),
    short: 'Oca Şub Mar Nis May Haz Tem Ağu Eyl Eki Kas Ara'.split(' '),
  },
  en: {
    long: 'January February March April May June July August September October November December'.split(
      ' ',
    ),
    short: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  },
};

const WEEKDAY_NAMES = {
  tr: {
    long: 'Pazartesi Salı Çarşamba Perşembe Cuma Cumartesi Pazar'.split(' '),
    short: 'Pzt Sal Çar Per Cum Cmt Paz'.split(' '),
  },
  en: {
    long: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
    short: 'Mon Tue Wed Thu Fri Sat Sun'.split(' '),
  },
};

export function createDateFormatter(language: Language): DateFormatter {
  function getMonthName(month: number, width: NameWidth = 'long') {
    return MONTH_NAMES[language][width][month - 1] ?? '';
  }

  function getWeekdayName(weekdayIndex: number, width: NameWidth = 'long') {
    return WEEKDAY_NAMES[language][width][weekdayIndex] ?? '';
  }

  function formatDate(date: IsoDate, { currentYear, showsWeekday }: DateFormatOptions = {}) {
    const dayAndMonth = `${getDay(date)} ${getMonthName(getMonth(date))}`;
    const text = getYear(date) === currentYear ? dayAndMonth : `${dayAndMonth} ${getYear(date)}`;
    if (!showsWeekday) return text;
    const weekday = getWeekdayName(getWeekdayIndex(toDayIndex(date)));
    return language === 'tr' ? `${text}, ${weekday}` : `${weekday}, ${text}`;
  }

  function formatDateRange({ start, end }: DateRange, options?: DateFormatOptions) {
    if (getYear(start) !== getYear(end)) return `${formatDate(start)} – ${formatDate(end)}`;
    const endText = formatDate(end, options);
    if (start === end) return endText;
    if (getMonth(start) === getMonth(end)) return `${getDay(start)}–${endText}`;
    return `${formatDate(start, { currentYear: getYear(start) })} – ${endText}`;
  }

  return {
    formatDate,
    formatDateRange,
    formatMonth: (month, width) => `${getMonthName(getMonth(month), width)} ${getYear(month)}`,
    getMonthName,
    getWeekdayName,
  };
}
