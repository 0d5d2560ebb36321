import { en } from './en';
import { createLocalizer } from './localizer';
import { tr } from './tr';

const turkish = createLocalizer('tr');
const english = createLocalizer('en');

/** Maps each key to the sorted placeholder names of its text. */
function listPlaceholders(tree) {
  const text = typeof tree === 'string' ? tree : tree.one && tree.other;
  if (text) return [...new Set(text.match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(
    Object.entries(tree).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('English has the same keys and placeholders as Turkish', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(tr));
});

test('count is formatted for the language', () => {
  expect(turkish.t('common.dayCount', { count: 1.5 })).toBe('1,5 gün');
});

test('count selects the English singular', () => {
  expect(english.t('common.dayCount', { count: 1 })).toBe('1 day');
});

test('a value that resembles a placeholder stays literal', () => {
  expect(english.t('common.clearField', { label: '%{label} $& {{x}}' })).toBe(
    'Clear: %{label} $& {{x}}',
  );
});

test.each([
  [7_250_000, '₺72.500', '₺72,500'],
  [-727_184, '−₺7.271,84', '−₺7,271.84'],
])('formats %i kuruş', (kurus, turkishText, englishText) => {
  expect([turkish.formatMoney(kurus), english.formatMoney(kurus)]).toEqual([
    turkishText,
    englishText,
  ]);
});

test('the percent sign follows the language', () => {
  expect([turkish.formatPercent(31.13), english.formatPercent(31.13)]).toEqual([
    '%31,13',
    '31.13%',
  ]);
});

test('a value that rounds to zero has no sign', () => {
  expect(turkish.formatSignedPercent(-0.001)).toBe('%0');
});

test.each([
  ['2027-03-06', '2027-03-14', '6–14 Mart'],
  ['2027-08-28', '2027-09-05', '28 Ağustos – 5 Eylül'],
  ['2026-11-16', '2026-11-20', '16–20 Kasım 2026'],
  ['2026-12-31', '2027-01-03', '31 Aralık 2026 – 3 Ocak 2027'],
])('formats the range %s to %s', (start, end, expectedText) => {
  expect(turkish.formatDateRange({ start, end }, { currentYear: 2027 })).toBe(expectedText);
});
