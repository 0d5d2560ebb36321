import { KURUS_PER_LIRA } from '../utils/money';
import type { Language } from './translationTypes';

export interface NumberFormatter {
  /** `1,5` or `1.5`, without trailing zeros. */
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** `+4`, `−3,5` or `0`. */
  formatSignedNumber(value: number, maximumFractionDigits?: number): string;
  /** `%31,13` or `31.13%`. `percent` is 31.13, not 0.3113. */
  formatPercent(
    percent: number,
    maximumFractionDigits?: number,
    minimumFractionDigits?: number,
  ): string;
  formatSignedPercent(percent: number, maximumFractionDigits?: number): string;
  /** `₺72.500`. `auto` shows kuruş only when there are any; `lira` rounds them away. */
  formatMoney(kurus: number, precision?: 'auto' | 'kurus' | 'lira'): string;
  /** The text of an amount field: `72.500`, or empty for `null`. */
  formatAmountInput(kurus: number | null): string;
}

const MINUS_SIGN = '−';

export function createNumberFormatter(language: Language): NumberFormatter {
  // Constructing an `Intl.NumberFormat` is slow on Hermes, so each is built once.
  const formats = new Map<string, Intl.NumberFormat>();

  function formatMagnitude(
    value: number,
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ) {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    formats.set(key, format);
    // iOS rounds a tie to even, so the value is rounded half up first.
    const scale = 10 ** maximumFractionDigits;
    return format.format(Math.round(Math.abs(value) * scale) / scale);
  }

  /** A `magnitudeText` that rounds to zero gets no sign. */
  function addSign(value: number, magnitudeText: string, plusSign = '') {
    if (!/[1-9]/.test(magnitudeText)) return magnitudeText;
    return `${value < 0 ? MINUS_SIGN : plusSign}${magnitudeText}`;
  }

  function formatPercentMagnitude(
    percent: number,
    maximumFractionDigits: number,
    minimumFractionDigits = 0,
  ) {
    const text = formatMagnitude(percent, minimumFractionDigits, maximumFractionDigits);
    return language === 'tr' ? `%${text}` : `${text}%`;
  }

  function formatLira(kurus: number, precision: 'auto' | 'kurus' | 'lira') {
    const showsKurus =
      precision === 'kurus' || (precision === 'auto' && kurus % KURUS_PER_LIRA !== 0);
    const digitCount = showsKurus ? 2 : 0;
    return formatMagnitude(kurus / KURUS_PER_LIRA, digitCount, digitCount);
  }

  return {
    formatNumber: (value, digitCount = 2) => addSign(value, formatMagnitude(value, 0, digitCount)),
    formatSignedNumber: (value, digitCount = 2) =>
      addSign(value, formatMagnitude(value, 0, digitCount), '+'),
    formatPercent: (percent, digitCount = 2, minimumDigitCount) =>
      addSign(percent, formatPercentMagnitude(percent, digitCount, minimumDigitCount)),
    formatSignedPercent: (percent, digitCount = 2) =>
      addSign(percent, formatPercentMagnitude(percent, digitCount), '+'),
    formatMoney: (kurus, precision = 'auto') => addSign(kurus, `₺${formatLira(kurus, precision)}`),
    formatAmountInput: (kurus) => (kurus === null ? '' : formatLira(kurus, 'auto')),
  };
}
