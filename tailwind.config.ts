import type { Config } from 'tailwindcss';
import { FONT_FAMILIES, PALETTES, toColorVariable } from './app/context/themeTokens';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `var(${toColorVariable(name)})`]),
);

const DISABLED_PLUGINS = [
  // Android needs one font family per weight, so `font-bold` selects a family.
  'fontWeight',
  // A phone has no browser reset, so the preview has none either.
  'preflight',
  // The app uses none of these, and each sets custom properties on every element of the preview.
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

export default {
  content: { relative: true, files: ['./app/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no ES module typings.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(DISABLED_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      fontFamily: FONT_FAMILIES,
      fontSize: {
        display: ['48px', '56px'],
        amount: ['34px', '42px'],
        title: ['26px', '32px'],
        figure: ['24px', '30px'],
        heading: ['17px', '22px'],
        body: ['15px', '21px'],
        footnote: ['13px', '18px'],
        caption: ['12px', '16px'],
      },
    },
  },
} satisfies Config;
