import type { Language } from '../../i18n/translationTypes';
import type { IsoDate } from '../../utils/isoDate';

export interface DatePickerProps {
  value: IsoDate;
  accessibilityLabel: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** On Android, a dialog, this fires once on confirmation; elsewhere on every change. */
  onChange(date: IsoDate): void;
  /** The Android dialog closed without a date. */
  onDismiss(): void;
}
