import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { borderWidths, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { typography } from '@/lib/theme/typography';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useFittedFontSize } from './useFittedFontSize';

const COLUMN_COUNT = 2;

/** Lays out its direct children in two columns. An unpaired last child takes the whole row. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const cells = Children.toArray(children);
  const unpairedIndex = cells.length % COLUMN_COUNT === 0 ? null : cells.length - 1;
  return (
    <View style={styles.grid}>
      {cells.map((cell, index) => (
        <View
          key={index}
          style={[
            styles.slot,
            index % COLUMN_COUNT === 0 ? styles.leftSlot : styles.rightSlot,
            index === unpairedIndex && styles.fullSlot,
            index >= COLUMN_COUNT && styles.lowerSlot,
            { borderColor: colors.divider },
          ]}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}

interface StatCellProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  isCompact?: boolean;
  onPress?: () => void;
}

export function StatCell({
  label,
  value,
  valueColor,
  caption,
  isCompact = false,
  onPress,
}: StatCellProps): ReactElement {
  const variant = isCompact ? 'subheading' : 'heading';
  const { fontSize, onLayout } = useFittedFontSize(value.length, typography[variant].fontSize);
  const content = (
    <>
      <View onLayout={onLayout} style={styles.labelRow}>
        <Text variant="caption" color="textSubtle" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="info" size="xs" color="textSubtle" />}
      </View>
      <Text
        variant={variant}
        color={valueColor}
        isTabular
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: Math.max(typography[variant].lineHeight, fontSize + spacing.xs),
        }}
      >
        {value}
      </Text>
      {caption ? (
        <Text variant="footnote" color="textSubtle">
          {caption}
        </Text>
      ) : null}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.cell}>
        {content}
      </View>
    );
  return (
    <Pressable onPress={() => onPress()} style={styles.cell}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  slot: { width: '50%' },
  leftSlot: { paddingRight: spacing.row, borderRightWidth: borderWidths.thin },
  rightSlot: { paddingLeft: spacing.row },
  fullSlot: { width: '100%', borderRightWidth: 0 },
  lowerSlot: { borderTopWidth: borderWidths.thin },
  cell: { paddingVertical: spacing.row, gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
