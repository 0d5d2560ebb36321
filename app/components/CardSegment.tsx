import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Divider } from './DividedList';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualized list. Consecutive segments look like a `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      className={`bg-surface px-4 ${isFirst ? 'rounded-t-2xl pt-1' : ''} ${isLast ? 'mb-3 rounded-b-2xl pb-1' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
