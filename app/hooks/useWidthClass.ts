import { useUnscaledWidth } from './useUnscaledWidth';

const MINIMUM_REGULAR_WIDTH = 375;
const MINIMUM_NARROW_WIDTH = 300;

/**
 * Classifies the window's width divided by the font scale. `narrow` calls for shorter labels, and
 * `minimal` also for fewer icons and controls in a row.
 */
export function useWidthClass(): 'regular' | 'narrow' | 'minimal' {
  const relativeWidth = useUnscaledWidth();
  if (relativeWidth >= MINIMUM_REGULAR_WIDTH) return 'regular';
  return relativeWidth >= MINIMUM_NARROW_WIDTH ? 'narrow' : 'minimal';
}
