import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

import { Text } from './Text';

interface LargeTitleProps {
  title: string;
  overline?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function LargeTitle({ title, overline, subtitle, trailing }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      {overline ? (
        <Text variant="overline" color="textSubtle" numberOfLines={1}>
          {overline}
        </Text>
      ) : null}
      <View style={styles.row}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle ? (
        <Text color="textSubtle" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  subtitle: { marginTop: spacing.xs },
});
