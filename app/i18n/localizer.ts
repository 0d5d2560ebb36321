import { I18n } from 'i18n-js';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { en } from './en';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import { tr } from './tr';
import type { Language, TextArguments, TextPath } from './translationTypes';

export type TextKey = TextPath<typeof tr>;

export type Translate = <Key extends TextKey>(
  key: Key,
  ...values: TextArguments<typeof tr, Key>
) => string;

export interface Localizer extends DateFormatter, NumberFormatter {
  language: Language;
  /** `count` selects the plural form and is formatted for the language; other values are literal. */
  t: Translate;
}

const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

export function createLocalizer(language: Language): Localizer {
  const numberFormatter = createNumberFormatter(language);
  const i18n = new I18n({ tr, en }, { locale: language });
  // One pass, so that a user's text that resembles a placeholder stays literal.
  i18n.interpolate = (_, text, values) =>
    text.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) =>
      name === 'count' ? numberFormatter.formatNumber(Number(values.count)) : String(values[name]),
    );

  return {
    language,
    t: (key, ...values) => i18n.t(key, values[0]),
    ...numberFormatter,
    ...createDateFormatter(language),
  };
}

export function resolveLanguage(
  preference: Language | 'system',
  deviceLanguageCode: string | null,
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCode === 'tr' ? 'tr' : 'en';
}
