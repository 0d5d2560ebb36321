import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_WIDTH = 375;

/** Whether a small screen or a large font scale calls for shorter labels. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MINIMUM_REGULAR_WIDTH;
}
