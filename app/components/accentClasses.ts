import type { Accent } from '../context/themeTokens';

/** Tailwind generates only the class names that appear literally in the source. */
export const TINT_CLASSES: Record<Accent, string> = {
  blue: 'bg-blue-tint',
  green: 'bg-green-tint',
  amber: 'bg-amber-tint',
  violet: 'bg-violet-tint',
  red: 'bg-red-tint',
  gray: 'bg-gray-tint',
};
