import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { getMaxFontScale } from '@/lib/theme/typography';

/** An upper bound, in ems, for the mean character width of a formatted number. */
const CHARACTER_WIDTH = 0.58;

interface FittedFontSize {
  fontSize: number;
  /** For a view whose width does not depend on the text. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * The largest font size, up to `preferredSize` at the system font scale, at which `characterCount`
 * characters fit on one line. The text must set `allowFontScaling={false}`.
 */
export function useFittedFontSize(characterCount: number, preferredSize: number): FittedFontSize {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowWidth - 2 * spacing.gutter;
  const scaledSize = preferredSize * Math.min(fontScale, getMaxFontScale(preferredSize));
  return {
    fontSize: Math.floor(Math.min(scaledSize, width / (characterCount * CHARACTER_WIDTH))),
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
