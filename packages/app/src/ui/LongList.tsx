import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Band.tsx';
import { space, useColours, useIsWide } from './theme.ts';

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  row: (item: Item) => ReactNode;
  header?: ReactElement;
}

/** Draws only the rows in view. The library is large, so only lazily loaded screens use this. */
export function LongList<Item>({ items, keyOf, row, header }: Props<Item>): ReactNode {
  const { surface, line } = useColours();
  const sides = useIsWide() && { borderLeftWidth: 1, borderRightWidth: 1, borderColor: line };
  return (
    <LegendList
      data={items}
      extraData={row}
      keyExtractor={keyOf}
      recycleItems={false}
      estimatedItemSize={72}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: space.xl }}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <View style={[{ backgroundColor: surface }, sides]}>
          {index === 0 && <Divider />}
          {row(item)}
          <Divider />
        </View>
      )}
    />
  );
}
