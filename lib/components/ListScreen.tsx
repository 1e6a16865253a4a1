import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { durations, spacing } from '@/lib/theme/metrics';

import { ListCell } from './ListCell';
import { ScreenFrame, useContentBottomPadding, type ScreenChromeProps } from './ScreenFrame';
import { useScrollTracking } from './screenScroll';

interface ListScreenProps<Item>
  extends ScreenChromeProps, Omit<FlashListProps<Item>, 'onScroll' | 'contentContainerStyle'> {
  /** Removes the side gutters, for rows that swipe or stick and so pad themselves. */
  isFullBleed?: boolean;
}

export function ListScreen<Item>({
  header,
  footer,
  isTab,
  isFullBleed = false,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const scrollRef = useRef<FlashListRef<Item>>(null);
  const { isPastHero, onScroll } = useScrollTracking();
  const paddingBottom = useContentBottomPadding({ footer, isTab });
  return (
    <ScreenFrame
      header={header}
      footer={footer}
      isTab={isTab}
      isPastHero={isPastHero}
      scrollRef={scrollRef}
    >
      <FlashList
        ref={scrollRef}
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A hardware keyboard cannot otherwise scroll a list that has no control in it.
        tabIndex={0}
        // The default anchors the first visible row, which hides a row inserted or sorted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={onScroll}
        scrollEventThrottle={durations.scrollThrottle}
        contentContainerStyle={{
          paddingBottom,
          paddingHorizontal: isFullBleed ? 0 : spacing.gutter,
        }}
        {...listProps}
      />
    </ScreenFrame>
  );
}
