import { toSafeFileName } from './safeFileName';

test.each([
  [
    'İzin dilekçesi - Örnek Çalışan - 2027-03-08.pdf',
    'İzin dilekçesi - Örnek Çalışan - 2027-03-08.pdf',
  ],
  ['../../shared_prefs/a.pdf', 'shared_prefs a.pdf'],
  ['a\\b:c*d?e"f<g>h|i#j%k[l].png', 'a b c d e f g h i j k l.png'],
  ['line\nbreak\u0000\u202Egpj.pdf', 'line break gpj.pdf'],
  ['Örnek A.Ş..pdf', 'Örnek A.Ş.pdf'],
  ['O\u0308rnek.pdf', 'Örnek.pdf'],
  ['🏖/🌴.png', 'Arife.png'],
])('%j becomes %j', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

test('a long name is cut to 200 bytes and keeps its extension', () => {
  expect(toSafeFileName(`${'ğ'.repeat(300)}.pdf`)).toBe(`${'ğ'.repeat(100)}.pdf`);
});
