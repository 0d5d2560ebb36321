export const KURUS_PER_LIRA = 100;

const CURRENCY_PATTERN = /^(?:₺|TL|TRY)|(?:₺|TL|TRY)$/gi;

/** Money has at most two decimals, so a separator followed by three digits groups thousands. */
const AMOUNT_PATTERN = /^([1-9]\d*(?:([., ])\d{3})(?:\2\d{3})*|\d*)(?:([.,])(\d{0,2}))?$/;

/** Parses an amount in Turkish or English notation. Returns `null` when `text` is not an amount. */
export function parseAmountKurus(text: string): number | null {
  const amountText = text.trim().replace(CURRENCY_PATTERN, '').replace(/\s+/g, ' ').trim();
  const match = AMOUNT_PATTERN.exec(amountText);
  if (!match) return null;

  const [, liraText = '', groupSeparator, decimalSeparator, kurusText = ''] = match;
  if (liraText === '' && kurusText === '') return null;
  // A trailing separator is a half-typed amount, such as `1.250.` on the way to `1.250.000`.
  if (kurusText !== '' && groupSeparator === decimalSeparator) return null;

  return Number(liraText.replace(/\D/g, '')) * KURUS_PER_LIRA + Number(kurusText.padEnd(2, '0'));
}

/** Parses a non-negative day, hour or percent value, with a decimal comma or point. */
export function parseDecimal(text: string): number | null {
  const decimalText = text
    .trim()
    .replace(/^%\s*|\s*%$/, '')
    .replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(decimalText) ? Number(decimalText) : null;
}
