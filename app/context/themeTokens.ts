/** Each name is a Tailwind colour (`bg-surface`, `text-muted`) and a key of `useTheme().colors`. */
const SHARED_COLORS = {
  brand: '#2563EB',
  'brand-end': '#4F46E5',
  'brand-violet': '#7C3AED',
  destructive: '#DC2626',
  'on-brand': '#FFFFFF',
  'on-brand-muted': '#EFF6FF',
  'on-brand-tint': '#FFFFFF1A',
  'on-brand-shade': '#1E1B4B38',
  paper: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F3F4F6',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  track: '#E5E7EB',
  foreground: '#111827',
  muted: '#5B6472',
  primary: '#2563EB',
  danger: '#B91C1C',
  'header-start': '#FFFFFF',
  'welcome-start': '#EEF2FF',
  'welcome-end': '#E0E7FF',
  inverse: '#1F2937',
  'on-inverse': '#FFFFFF',
  'inverse-primary': '#93C5FD',
  blue: '#3B82F6',
  'blue-tint': '#3B82F621',
  'blue-strong': '#1E40AF',
  'blue-soft': '#BFDBFE',
  green: '#10B981',
  'green-tint': '#10B98121',
  'green-strong': '#065F46',
  amber: '#F59E0B',
  'amber-tint': '#F59E0B21',
  'amber-strong': '#92400E',
  violet: '#8B5CF6',
  'violet-tint': '#8B5CF621',
  'violet-strong': '#5B21B6',
  red: '#EF4444',
  'red-tint': '#EF444421',
  'red-strong': '#991B1B',
  gray: '#6B7280',
  'gray-tint': '#6B728021',
  'gray-strong': '#374151',
  'gray-soft': '#CBD5E1',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
  ...SHARED_COLORS,
  background: '#111827',
  surface: '#1F2937',
  border: '#374151',
  track: '#161E2D',
  foreground: '#FFFFFF',
  muted: '#9CA3AF',
  primary: '#60A5FA',
  danger: '#F87171',
  'header-start': '#1F2937',
  'welcome-start': '#1E293B',
  'welcome-end': '#0F172A',
  inverse: '#F3F4F6',
  'on-inverse': '#111827',
  'inverse-primary': '#1D4ED8',
  blue: '#60A5FA',
  'blue-tint': '#60A5FA21',
  'blue-strong': '#BFDBFE',
  'blue-soft': '#33507F',
  green: '#34D399',
  'green-tint': '#34D39921',
  'green-strong': '#A7F3D0',
  amber: '#FBBF24',
  'amber-tint': '#FBBF2421',
  'amber-strong': '#FDE68A',
  violet: '#A78BFA',
  'violet-tint': '#A78BFA21',
  'violet-strong': '#DDD6FE',
  red: '#F87171',
  'red-tint': '#F8717121',
  'red-strong': '#FECACA',
  gray: '#9CA3AF',
  'gray-tint': '#9CA3AF21',
  'gray-strong': '#E5E7EB',
  'gray-soft': '#4B5563',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** An accent has three colours: itself for icons, `-tint` for backgrounds, `-strong` for text on the tint. */
export type Accent = 'blue' | 'green' | 'amber' | 'violet' | 'red' | 'gray';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const CARD_SHADOW = { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.07)' };

export function toColorVariable(colorName: string): `--${string}` {
  return `--color-${colorName}`;
}
