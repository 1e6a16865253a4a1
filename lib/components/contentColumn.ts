import type { ViewStyle } from 'react-native';

import { sizes } from '@/lib/theme/metrics';

export const contentColumn: ViewStyle = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth,
  alignSelf: 'center',
};
