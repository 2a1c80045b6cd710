import type { Page } from '@cockpit/core/schemas/pages';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { later } from '@/components/shell/later';
import { useIsWide } from '@/hooks/useIsWide';
import type { PagedRead } from '@/hooks/usePagedRead';
import { space } from '@/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { Loaded } from './Loaded';
import { rowAt, tabsInRowOrder } from './tabOrder';

const FlashList = later('FlashList');

// The library's distance on phones. On the web it would draw twice as far, in one piece, just as a list opens.
const DRAW_DISTANCE = 250;
// Each batch of the first screenful costs a layout, and the library's own are of two rows.
const FIRST_BATCH = { initialDrawBatchSize: 8 };

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'children'> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  renderRow(item: Item, index: number): ReactElement;
  /** Scrolls with the rows. Pass an element, never a component, or its inputs lose focus. */
  header?: ReactNode;
  empty?: ReactNode;
  /** Makes it a grid with this many cards a row on a phone, and twice as many on a wide screen. */
  perRow?: number;
}

/** A long list that draws only the rows in view. It goes in a `fixed` screen. */
export function List<Item extends { id: string }>({
  items,
  renderRow,
  header,
  empty,
  perRow,
  ...rest
}: ListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <View style={styles.list} {...tabsInRowOrder}>
      <FlashList
        data={items}
        numColumns={perRow && perRow * (isWide ? 2 : 1)}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={styles.cell} {...rowAt(index)}>
            {renderRow(item, index)}
          </View>
        )}
        ListHeaderComponent={header ? <Column style={styles.cell}>{header}</Column> : null}
        ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_BATCH}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: space.xs, paddingBottom: space.md + bottom }}
        {...rest}
      />
    </View>
  );
}

export function ShowMore({ read }: { read: PagedRead<Page<unknown>> }): ReactElement | null {
  const { t } = useTranslation();
  return (
    read.loadMore && (
      <Button look="ghost" title={t('common.showMore')} isBusy={read.isLoadingMore} onPress={read.loadMore} />
    )
  );
}

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'items'> {
  read: PagedRead<Page<Item>>;
}

/** A `List` of a paged read, with its states, that loads more as it nears the end. */
export function PagedList<Item extends { id: string }>({
  read,
  empty,
  ...rest
}: PagedListProps<Item>): ReactElement {
  return (
    <List
      items={read.data?.items ?? []}
      empty={<Loaded read={read}>{() => empty}</Loaded>}
      onEndReached={read.loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <View style={styles.cell}>
          <ShowMore read={read} />
        </View>
      }
      {...rest}
    />
  );
}

// The list reaches a little beyond its cards, which gives a grid its gutters and keeps focus rings whole.
const styles = StyleSheet.create({
  list: { flex: 1, marginTop: -space.xs, marginHorizontal: -space.md / 2 },
  cell: { paddingHorizontal: space.md / 2, paddingBottom: space.md },
});
