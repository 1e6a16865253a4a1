import { useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';

import { playThrottledTick } from '@/lib/components/haptics';

const ACTIVATION_DISTANCE = 8;
const SCROLL_DISTANCE = 10;

interface ScrubGesture {
  gesture: PanGesture;
  activeIndex: number | null;
}

/** Tracks a horizontal drag. A vertical drag fails the gesture, so that the screen scrolls. */
export function useScrubGesture(
  findIndex: (pixelX: number) => number,
  onScrub?: (index: number | null) => void,
): ScrubGesture {
  const [activeIndex, setActiveIndex] = useState<number | null>(null);

  function moveCursor(index: number | null): void {
    if (index !== null && index === activeIndex) return;
    setActiveIndex(index);
    onScrub?.(index);
  }

  const gesture = Gesture.Pan()
    .withTestId('chart-scrub')
    .enabled(onScrub !== undefined)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onBegin(({ x }) => moveCursor(findIndex(x)))
    .onUpdate(({ x }) => {
      const index = findIndex(x);
      if (index !== activeIndex) playThrottledTick();
      moveCursor(index);
    })
    .onFinalize(() => moveCursor(null));

  return { gesture, activeIndex };
}
