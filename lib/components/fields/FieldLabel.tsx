import type { ReactElement } from 'react';

import { Text } from '@/lib/components/Text';
import { maxFontScales } from '@/lib/theme/typography';

export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      variant="overline"
      color="textSubtle"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.compact}
    >
      {label}
    </Text>
  );
}
