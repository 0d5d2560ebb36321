import { useWindowDimensions } from 'react-native';

/**
 * Returns the window's width less `horizontalSpacing`, divided by the font scale. Content fits when
 * its width at a font scale of 1 is no larger.
 */
export function useUnscaledWidth(horizontalSpacing = 0): number {
  const { width, fontScale } = useWindowDimensions();
  return (width - horizontalSpacing) / fontScale;
}
