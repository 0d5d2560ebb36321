import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'bold', maximumScale: 1.15 },
  amount: { sizeClass: 'text-amount', weight: 'bold', maximumScale: 1.15 },
  title: { sizeClass: 'text-title', weight: 'bold', maximumScale: 1.3 },
  figure: { sizeClass: 'text-figure', weight: 'bold', maximumScale: 1.3 },
  heading: { sizeClass: 'text-heading', weight: 'semibold', maximumScale: 1.6 },
  body: { sizeClass: 'text-body', weight: 'regular', maximumScale: 2 },
  footnote: { sizeClass: 'text-footnote', weight: 'regular', maximumScale: 2 },
  caption: { sizeClass: 'text-caption', weight: 'regular', maximumScale: 2 },
} as const;

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  danger: 'text-danger',
  'on-brand': 'text-on-brand',
  'on-brand-muted': 'text-on-brand-muted',
  'on-inverse': 'text-on-inverse',
  'inverse-primary': 'text-inverse-primary',
  'blue-strong': 'text-blue-strong',
  'green-strong': 'text-green-strong',
  'amber-strong': 'text-amber-strong',
  'violet-strong': 'text-violet-strong',
  'red-strong': 'text-red-strong',
  'gray-strong': 'text-gray-strong',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

/** The space after a day of the month or a small count, as in `2 September` and `1.5 days`. */
const SPACE_AFTER_NUMBER_PATTERN = /((?:^|[^\d.,])\d{1,2}(?:[.,]\d{1,2})?) (?=[a-zçğıöşü])/gi;

/** Keeps a number on the line of the word that follows it. */
function bindNumbers(text: string): string {
  return text.replace(SPACE_AFTER_NUMBER_PATTERN, '$1\u00A0');
}

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
  /** Gives every digit the same width, for columns of figures. */
  isTabular?: boolean;
}

/** `className` is for layout only; size, weight and colour come from the props. */
export function Text({
  variant = 'body',
  weight,
  color = 'foreground',
  isTabular,
  className = '',
  style,
  children,
  ...props
}: TextProps) {
  const { sizeClass, weight: defaultWeight, maximumScale } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maximumScale}
      className={`${sizeClass} ${WEIGHT_CLASSES[weight ?? defaultWeight]} ${COLOR_CLASSES[color]} ${className}`}
      style={isTabular ? StyleSheet.flatten([TABULAR_STYLE, style]) : style}
      {...props}
    >
      {typeof children === 'string' ? bindNumbers(children) : children}
    </NativeText>
  );
}
