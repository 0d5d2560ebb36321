import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { DatedRate, RateSnapshot } from '../../domain/rates/rateSnapshot';
import { createIsoDate, isIsoDate, type IsoDate } from '../../utils/isoDate';
import { parseDecimal } from '../../utils/money';

export type Bulletin = Pick<RateSnapshot, 'date' | 'usdTry' | 'eurTry'>;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  processEntities: false,
  isArray: (tagName) => tagName === 'Currency' || tagName === 'kur',
});

const bulletinSchema = z.object({
  Tarih_Date: z.object({
    Tarih: z.string(),
    Currency: z.array(
      z.object({ Kod: z.string(), Unit: z.string().catch(''), ForexSelling: z.string().catch('') }),
    ),
  }),
});

const hourlyFeedSchema = z.object({
  tcmbVeri: z.object({
    doviz_kur_liste: z.object({
      gecerlilik_tarihi: z.string(),
      kur: z.array(
        z.object({
          doviz_cinsi: z.string(),
          birim: z.string().catch(''),
          alis: z.string().catch(''),
        }),
      ),
    }),
  }),
});

function parseXml<Content>(xml: string, schema: z.ZodType<Content>): Content | null {
  try {
    return schema.parse(xmlParser.parse(xml));
  } catch {
    return null;
  }
}

/** `month` and `day` need no padding. */
function parseDate([year, month, day]: string[]): IsoDate | null {
  const date = createIsoDate(Number(year), Number(month), Number(day));
  return isIsoDate(date) ? date : null;
}

/** Returns `null` when `priceText` or `unitCountText` is missing, empty or zero. */
function parseUnitPrice(priceText = '', unitCountText = ''): number | null {
  const price = parseDecimal(priceText);
  const unitCount = parseDecimal(unitCountText);
  return price && unitCount ? price / unitCount : null;
}

/** Parses the daily bulletin. Returns `null` unless `xml` has a date and both selling rates. */
export function parseBulletin(xml: string): Bulletin | null {
  const bulletin = parseXml(xml, bulletinSchema)?.Tarih_Date;
  if (!bulletin) return null;

  const date = parseDate(bulletin.Tarih.split('.').reverse());
  const [usdTry, eurTry] = ['USD', 'EUR'].map((code) => {
    const row = bulletin.Currency.find(({ Kod }) => Kod === code);
    return parseUnitPrice(row?.ForexSelling, row?.Unit);
  });
  return date && usdTry && eurTry ? { date, usdTry, eurTry } : null;
}

/** Parses `XAU`, one gram of 995 gold, from the hourly feed. Returns `null` when `xml` lacks it. */
export function parseGoldRate(xml: string): DatedRate | null {
  const feed = parseXml(xml, hourlyFeedSchema)?.tcmbVeri.doviz_kur_liste;
  if (!feed) return null;

  const date = parseDate(feed.gecerlilik_tarihi.split('-'));
  const row = feed.kur.find(({ doviz_cinsi }) => doviz_cinsi === 'XAU');
  const liraPerUnit = parseUnitPrice(row?.alis, row?.birim);
  return date && liraPerUnit ? { date, liraPerUnit } : null;
}
