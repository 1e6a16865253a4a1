import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

export function CountHeadline({ count, label }: { count: number; label: string }): ReactElement {
  const countText = formatQuantity(count);
  return (
    <View accessible role="heading" aria-label={`${countText} ${label}`} style={styles.row}>
      <Text variant="hero">{countText}</Text>
      <Text variant="heading" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  label: { flexShrink: 1 },
});
