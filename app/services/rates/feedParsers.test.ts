import { createBulletinXml, createHourlyXml, HTML_ERROR_PAGE } from '../../../test/rateFeeds';
import { parseBulletin, parseGoldRate } from './feedParsers';

describe('parseBulletin', () => {
  it('reads the day-first date and the selling rates', () => {
    expect(parseBulletin(createBulletinXml())).toEqual({
      date: '2027-01-08',
      usdTry: 50.25,
      eurTry: 58.5,
    });
  });

  it('divides a rate by its unit', () => {
    expect(parseBulletin(createBulletinXml({ eurUnit: '100' })).eurTry).toBe(0.585);
  });

  it('accepts a byte order mark', () => {
    expect(parseBulletin(`\uFEFF${createBulletinXml()}`).usdTry).toBe(50.25);
  });

  it.each([
    ['an HTML page', HTML_ERROR_PAGE],
    ['an empty body', ''],
    ['an empty rate', createBulletinXml({ usdSelling: '' })],
    ['a zero rate', createBulletinXml({ usdSelling: '0.0000' })],
    ['a negative rate', createBulletinXml({ usdSelling: '-50' })],
    ['an invalid date', createBulletinXml({ date: '31.02.2027' })],
    ['a body that ends inside a rate', createBulletinXml().split('8.5<')[0]],
  ])('returns null for %s', (_, xml) => {
    expect(parseBulletin(xml)).toBeNull();
  });
});

describe('parseGoldRate', () => {
  it('reads XAU with its decimal comma and unpadded date', () => {
    expect(parseGoldRate(createHourlyXml())).toEqual({ date: '2027-01-08', liraPerUnit: 5800.5 });
  });

  it.each([
    ['an HTML page', HTML_ERROR_PAGE],
    ['a feed without XAU', createHourlyXml({ code: 'USD' })],
    ['a zero price', createHourlyXml({ price: '0' })],
  ])('returns null for %s', (_, xml) => {
    expect(parseGoldRate(xml)).toBeNull();
  });
});
