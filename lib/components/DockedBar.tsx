import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

import { Divider } from './Divider';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface DockedBarProps {
  /** A figure to the left of the buttons. A large font scale omits it. */
  figure?: { label: string; value: string };
  /** Puts the buttons side by side; they stack when they do not fit. */
  isRow?: boolean;
  hasDivider?: boolean;
  children: ReactNode;
}

export function DockedBar({
  figure,
  isRow = false,
  hasDivider = true,
  children,
}: DockedBarProps): ReactElement {
  const hasFigure = !useIsLargeText() && figure !== undefined;
  const isHorizontal = isRow || hasFigure;
  return (
    <View>
      {hasDivider && <Divider />}
      <View style={[styles.bar, isHorizontal && styles.row]}>
        {hasFigure && (
          <View accessible style={styles.item}>
            <Text variant="overline" color="textSubtle">
              {figure.label}
            </Text>
            <Text variant="subheading" isTabular>
              {figure.value}
            </Text>
          </View>
        )}
        {isHorizontal
          ? Children.map(children, (child) => child && <View style={styles.item}>{child}</View>)
          : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  item: { flexGrow: 1, maxWidth: '100%' },
});
