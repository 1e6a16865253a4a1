import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '@/lib/theme/typography';

/** Whether the system font scale is too large for a layout to keep two columns of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.compact;
}
