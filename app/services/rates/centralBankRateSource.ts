import { toIstanbulDate } from '../../utils/isoDate';
import type { Clock } from '../clock/Clock';
import { parseBulletin, parseGoldRate } from './feedParsers';
import { listBulletinUrls, listGoldUrls } from './feedUrls';
import { RATE_TIMEOUT_MS, type RateSource } from './RateSource';

/** Returns the content of the first of `urls` that parses. A network error rejects at once. */
async function fetchFirstFeed<Content>(
  urls: readonly string[],
  parseFeed: (xml: string) => Content | null,
  signal: AbortSignal,
): Promise<Content> {
  for (const url of urls) {
    // `today.xml` changes under one URL, so a cached copy must be revalidated.
    const response = await fetch(url, {
      signal,
      credentials: 'omit',
      headers: { 'Cache-Control': 'no-cache' },
    });
    const content = response.ok ? parseFeed(await response.text()) : null;
    if (content) return content;
  }
  throw new Error(`No valid rates at ${urls.join(', ')}.`);
}

/** Reads the daily bulletin (USD, EUR) and the hourly feed (gold) of the Central Bank of Türkiye. */
export function createCentralBankRateSource(clock: Clock): RateSource {
  return {
    getAttribution: ({ t }) => t('salary.rates.centralBank'),

    async fetchRates(requestedDate) {
      const now = clock.getNow();
      const date = requestedDate ?? toIstanbulDate(now);
      const controller = new AbortController();
      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise<never>((_, reject) => {
        const error = new Error(`The rates of ${date} timed out after ${RATE_TIMEOUT_MS} ms.`);
        timer = setTimeout(() => reject(error), RATE_TIMEOUT_MS);
      });

      try {
        const bulletinRequest = fetchFirstFeed(
          listBulletinUrls(date, now),
          parseBulletin,
          controller.signal,
        );
        const goldRequest = fetchFirstFeed(
          listGoldUrls(date, now),
          parseGoldRate,
          controller.signal,
        );
        const [bulletin, gold] = await Promise.all([
          Promise.race([bulletinRequest, timeout]),
          Promise.race([goldRequest, timeout]).catch(() => null),
        ]);
        return {
          ...bulletin,
          goldGramTry: gold?.liraPerUnit ?? null,
          goldDate: gold?.date ?? null,
          fetchedAt: now.toISOString(),
        };
      } finally {
        clearTimeout(timer);
        controller.abort();
      }
    },
  };
}
