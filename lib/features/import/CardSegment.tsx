import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

export interface CardEdges {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a bordered card whose rows are separate items of a virtualized list. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardEdges & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderWidth: borderWidths.thin,
    borderBottomWidth: 0,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: borderWidths.thin,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
});
