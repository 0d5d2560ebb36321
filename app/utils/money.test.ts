import { parseAmountKurus, parseDecimal } from './money';

test.each([
  '45.000',
  '45,000',
  '45 000',
  '45\u00a0000',
  '45000',
  '₺45.000',
  '45.000 TL',
  '45.000tl',
  ' 45.000 ₺ ',
  '45.000,',
  '45.000,00',
])('reads "%s" as 45,000 lira', (text) => {
  expect(parseAmountKurus(text)).toBe(4_500_000);
});

test.each(['45.000,50', '45,000.50', '45000.5', '45 000,5'])(
  'reads "%s" as 45,000.50 lira',
  (text) => {
    expect(parseAmountKurus(text)).toBe(4_500_050);
  },
);

test('reads several thousands groups', () => {
  expect(parseAmountKurus('1.250.000,07')).toBe(125_000_007);
});

test.each(['1.2.3', '-5', 'abc', '', ',', '45.000.50', '1.000,000', '0,500', '1e5'])(
  'rejects the amount "%s"',
  (text) => {
    expect(parseAmountKurus(text)).toBeNull();
  },
);

test.each(['1,5', '1.5', ' 1,50 ', '%1,5', '1.5 %'])('reads the decimal "%s" as 1.5', (text) => {
  expect(parseDecimal(text)).toBe(1.5);
});

test.each(['', '1,5,5', '-1', 'abc'])('rejects the decimal "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
