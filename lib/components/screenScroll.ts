import { createContext, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The offset at which a screen's title and hero amount have left the viewport. */
const SUMMARY_OFFSET = 120;

export const ScrolledPastHeroContext = createContext(false);

interface ScrollTracking {
  isPastHero: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useScrollTracking(): ScrollTracking {
  const [isPastHero, setIsPastHero] = useState(false);
  return {
    isPastHero,
    onScroll: (event) => setIsPastHero(event.nativeEvent.contentOffset.y > SUMMARY_OFFSET),
  };
}
