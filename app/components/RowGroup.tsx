import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { DividedList } from './DividedList';
import { SectionTitle } from './SectionTitle';

/** A card of divided rows, under an optional `title`. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card padding="rows">
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}
