import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { PAGE_GUTTER } from '../../theme/metrics';

export interface ListProps<Item> {
  items: readonly Item[];
  /** How many rows fill the rest of a phone's screen below the header. */
  initialRowCount: number;
  /** A row is reused for other items, so it must hold no state of its own. */
  renderItem(item: Item): ReactElement;
  getItemKey(item: Item): string;
  getItemType?(item: Item): string;
  onEndReached?(): void;
  listRef?: Ref<FlashListRef<Item>>;
}

interface VirtualListProps<Item> extends ListProps<Item> {
  header: ReactNode;
  emptyState: ReactNode;
  refreshControl: FlashListProps<Item>['refreshControl'];
}

// Otherwise FlashList scrolls to keep an old row in view when a filter replaces the items.
const SCROLL_ANCHORING = { disabled: true };
/** How far beyond the viewport rows are mounted. */
const DRAW_DISTANCE = 200;
/** Spare rows that stay mounted for reuse; a fast scroll otherwise keeps adding to them. */
const RECYCLE_POOL_SIZE = 6;
const END_REACHED_SCREEN_COUNT = 4;

function PaddedCell({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[style, styles.cell]} />;
}

/** The rows after the initial ones. They mount and change in a later, interruptible render. */
function useRemainingRows<Item>(props: ListProps<Item>): FlashListProps<Item> {
  // A list that has become short must not show outdated rows below its new ones.
  const isEmpty = useIsFirstFrame() || props.items.length <= props.initialRowCount;
  const { items, initialRowCount, renderItem, getItemKey, getItemType } = useDeferredValue(props);
  return {
    data: useMemo(
      () => (isEmpty ? [] : items.slice(initialRowCount)),
      [isEmpty, items, initialRowCount],
    ),
    renderItem: useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem]),
    keyExtractor: getItemKey,
    getItemType,
  };
}

/**
 * A FlashList whose initial rows are part of its header. They appear in one layout pass, where
 * FlashList needs up to four to fill a screen.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const { items, initialRowCount, renderItem } = props;
  const remainingRows = useRemainingRows(props);
  return (
    <FlashList
      ref={props.listRef}
      ListHeaderComponent={
        <>
          {props.header}
          {items.length === 0 && <View style={styles.cell}>{props.emptyState}</View>}
          {items.slice(0, initialRowCount).map((item, index) => (
            <View key={index} style={styles.cell}>
              {renderItem(item)}
            </View>
          ))}
        </>
      }
      {...remainingRows}
      CellRendererComponent={PaddedCell}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={END_REACHED_SCREEN_COUNT}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={props.refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 10 },
  cell: { paddingHorizontal: PAGE_GUTTER, paddingTop: 2, paddingBottom: 10 },
});
