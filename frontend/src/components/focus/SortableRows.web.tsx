import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { whenSettled } from '@/lib/firstScreen';
import { Grip, ROW_GAP, type RowsProps } from './rowParts';

const LIST_ID = 'still-rows';
const LOOK_AGAIN_MS = 200;

const stillGrip = <Grip />;
let isPressed = false;
const release = (): void => void (isPressed = false);

function StillRows({ items, renderRow }: RowsProps): ReactElement {
  return (
    <View
      id={LIST_ID}
      style={{ gap: ROW_GAP }}
      onPointerDown={() => (isPressed = true)}
      onPointerUp={release}
      onPointerLeave={release}
    >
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
  const { DraggableRows } = await import('./DraggableRows');
  // Every row is made anew, which would drop a press that is under way, or the keyboard's place.
  while (isPressed || document.querySelector(`#${LIST_ID} :focus-visible`)) {
    await new Promise((resolve) => setTimeout(resolve, LOOK_AGAIN_MS));
  }
  useRows.setState({ Rows: DraggableRows });
}

export function SortableRows<Item extends { id: string }>(props: RowsProps<Item>): ReactElement {
  const Rows = useRows((state) => state.Rows);
  useEffect(() => void addDragging().catch(() => undefined), []);
  return <Rows {...props} />;
}
