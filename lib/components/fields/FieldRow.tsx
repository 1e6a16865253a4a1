import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

/** The window width at which a date still fits in half a row. */
const MIN_TWO_COLUMN_WIDTH = 340;

/** Puts fields side by side, or stacks them on a narrow screen or at a large font scale. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={[styles.fields, !isStacked && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
