import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

/** Two columns, of which the figures move below the details when both do not fit. */
export const rowStyles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.row,
  },
  details: { flexGrow: 1, flexBasis: '44%', gap: spacing.xxs },
  figures: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xxs },
});
