import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import { whenSettled } from '@/lib/whenSettled';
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
const DraggableRows = lazy(() =>
  whenSettled()
    .then(() => import('./DraggableRows'))
    .then(
      (loaded) => ({ default: loaded.DraggableRows }),
      () => ({ default: StillRows }),
    ),
);

export function SortableRows<Item extends { id: string }>(props: RowsProps<Item>): ReactElement {
  return (
    <Suspense fallback={<StillRows {...props} />}>
      <DraggableRows {...props} />
    </Suspense>
  );
}
