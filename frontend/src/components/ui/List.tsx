import type { Page } from '@cockpit/core/schemas/pages';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { later } from '@/components/shell/later';
import type { PagedRead } from '@/hooks/usePagedRead';
import { space } from '@/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { Loaded } from './Loaded';

const FlashList = later('FlashList');

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'children'> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  renderRow(item: Item, index: number): ReactElement;
  /** Scrolls with the rows. Pass an element, never a component, or its inputs lose focus. */
  header?: ReactNode;
  empty?: ReactNode;
}

/** A long list that draws only the rows in view. It goes in a `fixed` screen. */
export function List<Item extends { id: string }>({
  items,
  renderRow,
  header,
  empty,
  ...rest
}: ListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <View style={styles.row}>{renderRow(item, index)}</View>}
      ListHeaderComponent={header ? <Column style={styles.row}>{header}</Column> : null}
      ListEmptyComponent={<>{empty}</>}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: space.md + bottom }}
      {...rest}
    />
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
      ListFooterComponent={<ShowMore read={read} />}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.md } });
