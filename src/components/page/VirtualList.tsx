import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

// Otherwise FlashList scrolls to keep an old row in view when a filter replaces the items.
const SCROLL_ANCHORING = { disabled: true };
// FlashList fills the first viewport in batches, of 2 by default, with a layout pass for each.
const INITIAL_BATCH = { initialDrawBatchSize: 12 };
/** How far beyond the viewport rows are mounted. */
const DRAW_DISTANCE = 200;
/** Spare rows that stay mounted for reuse; a fast scroll otherwise keeps adding to them. */
const RECYCLE_POOL_SIZE = 6;

/** A FlashList that mounts only its visible rows in its first frame. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const drawDistance = useIsFirstFrame() ? 0 : DRAW_DISTANCE;
  return (
    <FlashList
      drawDistance={drawDistance}
      overrideProps={INITIAL_BATCH}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}
