import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { LIST_CONTENT_STYLE } from './screen-body';

// The default anchoring would scroll a row that is added at the top out of view.
const NO_SCROLL_ANCHORING = { disabled: true };
// The first screenful is measured in passes that each cost a render and a layout. The default is 2 rows a pass.
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 10 };

type VirtualisedListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** The list of a Screen or Sheet with `isScrollable={false}`. */
export function VirtualisedList<Item>(props: VirtualisedListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReachedThreshold={1.5}
      overrideProps={FIRST_DRAW_OPTIONS}
      {...props}
    />
  );
}
