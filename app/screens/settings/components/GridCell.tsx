import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The narrowest screen on which seven cells in a compact card are 44 points wide each. */
const SEVEN_COLUMN_WIDTH = 364;

/** Returns the most columns, up to a week's, whose cells are large enough to tap. */
export function useTouchColumnCount(): number {
  return useWindowDimensions().width >= SEVEN_COLUMN_WIDTH ? 7 : 6;
}

/** One column of a wrapping row. */
export function GridCell({ columnCount, children }: PropsWithChildren<{ columnCount: number }>) {
  // Rounded down, so that the last cell of a row never wraps.
  const percent = Math.floor(10_000 / columnCount) / 100;
  return <View style={{ width: `${percent}%` }}>{children}</View>;
}
