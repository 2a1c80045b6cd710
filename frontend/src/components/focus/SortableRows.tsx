import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { whenSettled } from '@/lib/firstScreen';
import { Grip, ROW_GAP, type RowsProps } from './rowParts';

const stillGrip = <Grip />;

function StillRows({ items, renderRow }: RowsProps): ReactElement {
  return (
    <View style={{ gap: ROW_GAP }}>
      {items.map((item, index) => (
        <View key={item.id}>{renderRow(item, index, stillGrip)}</View>
      ))}
    </View>
  );
}

// The gesture libraries are large, so the list is usable before they arrive, and if they never do.
const useRows = create(() => ({ Rows: StillRows }));

async function addDragging(): Promise<void> {
  await whenSettled();
  useRows.setState({ Rows: (await import('./DraggableRows')).DraggableRows });
}

export function SortableRows<Item extends { id: string }>(props: RowsProps<Item>): ReactElement {
  const Rows = useRows((state) => state.Rows);
  useEffect(() => void addDragging().catch(() => undefined), []);
  return <Rows {...props} />;
}
