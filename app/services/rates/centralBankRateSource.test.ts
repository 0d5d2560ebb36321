import { createBulletinXml, createHourlyXml, HTML_ERROR_PAGE } from '../../../test/rateFeeds';
import { toIstanbulInstant } from '../../utils/isoDate';
import { createCentralBankRateSource } from './centralBankRateSource';

const TODAY_PATH = '/kurlar/today.xml';
const FRIDAY_GOLD_PATH = '/reeskontkur/202701/08012027-1500.xml';
const PENDING_BODY = new Promise(() => undefined);

/** Serves `bodiesByPath` and answers 404 for any other path. */
function mockFeeds(bodiesByPath) {
  globalThis.fetch = jest.fn(async (url) => {
    const body = bodiesByPath[url.replace('https://www.tcmb.gov.tr', '')];
    return { ok: body !== undefined, text: async () => body };
  });
}

/** The default date is a Sunday. */
function createSource(today = '2027-01-10', hour = 10) {
  return createCentralBankRateSource({ getNow: () => toIstanbulInstant(today, hour) });
}

const listFileNames = (directory) =>
  fetch.mock.calls
    .filter(([url]) => url.includes(`/${directory}/`))
    .map(([url]) => url.split('/').pop());

describe('the latest rates', () => {
  it('combines the bulletin with the gold of the last banking day', async () => {
    mockFeeds({ [TODAY_PATH]: createBulletinXml(), [FRIDAY_GOLD_PATH]: createHourlyXml() });
    await expect(createSource().fetchRates()).resolves.toEqual({
      date: '2027-01-08',
      usdTry: 50.25,
      eurTry: 58.5,
      goldGramTry: 5800.5,
      goldDate: '2027-01-08',
      fetchedAt: '2027-01-10T07:00:00.000Z',
    });
  });

  it('tries the current hour, earlier hours, then the previous banking day for gold', async () => {
    mockFeeds({
      [TODAY_PATH]: createBulletinXml(),
      '/reeskontkur/202701/11012027-1000.xml': createHourlyXml({ code: 'USD' }),
      [FRIDAY_GOLD_PATH]: createHourlyXml(),
    });
    await createSource('2027-01-11', 11).fetchRates();
    expect(listFileNames('reeskontkur')).toEqual([
      '11012027-1100.xml',
      '11012027-1000.xml',
      '08012027-1500.xml',
    ]);
  });

  it('returns the currencies when no feed has gold', async () => {
    mockFeeds({ [TODAY_PATH]: createBulletinXml() });
    await expect(createSource().fetchRates()).resolves.toMatchObject({
      usdTry: 50.25,
      goldGramTry: null,
      goldDate: null,
    });
  });

  it('stops after 12 gold requests', async () => {
    mockFeeds({ [TODAY_PATH]: createBulletinXml() });
    await createSource().fetchRates();
    expect(listFileNames('reeskontkur')).toHaveLength(12);
  });

  it('sends no cookie, body or query', async () => {
    mockFeeds({ [TODAY_PATH]: createBulletinXml() });
    await createSource().fetchRates();
    expect(fetch).toHaveBeenCalledWith('https://www.tcmb.gov.tr/kurlar/today.xml', {
      signal: expect.anything(),
      credentials: 'omit',
      headers: { 'Cache-Control': 'no-cache' },
    });
  });
});

describe('the rates of a date', () => {
  it('reads that date’s archive', async () => {
    mockFeeds({
      '/kurlar/202612/15122026.xml': createBulletinXml({ date: '15.12.2026' }),
      '/reeskontkur/202612/15122026-1500.xml': createHourlyXml({ date: '2026-12-15' }),
    });
    await expect(createSource().fetchRates('2026-12-15')).resolves.toMatchObject({
      date: '2026-12-15',
      goldDate: '2026-12-15',
    });
  });

  it('falls back to the previous banking day on an eve', async () => {
    mockFeeds({ '/kurlar/202610/27102026.xml': createBulletinXml({ date: '27.10.2026' }) });
    await expect(createSource().fetchRates('2026-10-28')).resolves.toMatchObject({
      date: '2026-10-27',
    });
  });

  it('tries three banking days, skipping holidays and weekends', async () => {
    mockFeeds({});
    await createSource()
      .fetchRates('2027-01-04')
      .catch(() => undefined);
    expect(listFileNames('kurlar')).toEqual(['04012027.xml', '31122026.xml', '30122026.xml']);
  });
});

describe('failures', () => {
  it.each([
    ['a 404', {}],
    ['an HTML page', { [TODAY_PATH]: HTML_ERROR_PAGE }],
  ])('rejects %s', async (_, bodiesByPath) => {
    mockFeeds(bodiesByPath);
    await expect(createSource().fetchRates()).rejects.toThrow('No valid rates');
  });

  it('sends one request to each feed when the network is down', async () => {
    globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
    await createSource()
      .fetchRates('2026-12-15')
      .catch(() => undefined);
    expect(fetch).toHaveBeenCalledTimes(2);
  });

  it('rejects at 10 seconds when the bulletin does not arrive', async () => {
    mockFeeds({ [TODAY_PATH]: PENDING_BODY });
    const handleError = jest.fn();
    createSource().fetchRates().catch(handleError);
    await jest.advanceTimersByTimeAsync(9999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError.mock.calls[0][0].message).toContain('timed out after 10000 ms');
  });

  it('returns the currencies at 10 seconds when only gold does not arrive', async () => {
    mockFeeds({ [TODAY_PATH]: createBulletinXml(), [FRIDAY_GOLD_PATH]: PENDING_BODY });
    const result = createSource().fetchRates();
    await jest.advanceTimersByTimeAsync(10_000);
    await expect(result).resolves.toMatchObject({ usdTry: 50.25, goldGramTry: null });
  });

  it('aborts pending requests at the timeout', async () => {
    mockFeeds({ [TODAY_PATH]: PENDING_BODY });
    createSource()
      .fetchRates()
      .catch(() => undefined);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });
});
