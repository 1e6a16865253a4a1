import {
  Children,
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { borderWidths, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { typography } from '@/lib/theme/typography';

import { DividedList } from './Divider';
import { Icon } from './Icon';
import { OptionalPressable } from './OptionalPressable';
import { Text } from './Text';
import { useFittedFontSize } from './useFittedFontSize';
import { useIsLargeText } from './useIsLargeText';

interface LabelAlignment {
  /** The height of the row's taller label, so that both values start at the same offset. */
  minHeight: number;
  onLayout?: (event: LayoutChangeEvent) => void;
}

const LabelAlignmentContext = createContext<LabelAlignment>({ minHeight: 0 });

function StatPair({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [leftLabelHeight, setLeftLabelHeight] = useState(0);
  const [rightLabelHeight, setRightLabelHeight] = useState(0);
  const createAlignment = (setLabelHeight: (height: number) => void): LabelAlignment => ({
    minHeight: Math.max(leftLabelHeight, rightLabelHeight),
    onLayout: (event) => setLabelHeight(event.nativeEvent.layout.height),
  });
  return (
    <View style={styles.pair}>
      <View style={[styles.leftSlot, { borderColor: colors.divider }]}>
        <LabelAlignmentContext value={createAlignment(setLeftLabelHeight)}>
          {left}
        </LabelAlignmentContext>
      </View>
      <View style={styles.rightSlot}>
        <LabelAlignmentContext value={createAlignment(setRightLabelHeight)}>
          {right}
        </LabelAlignmentContext>
      </View>
    </View>
  );
}

/**
 * Lays out its direct children in two columns, or in one at a large font scale. An unpaired last
 * child takes the whole row.
 */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  const cells = Children.toArray(children);
  if (useIsLargeText()) return <DividedList>{cells}</DividedList>;

  const rows = cells.flatMap((cell, index) => {
    if (index % 2 === 1) return [];
    const right = cells[index + 1];
    return right ? <StatPair key={index} left={cell} right={right} /> : cell;
  });
  return <DividedList>{rows}</DividedList>;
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
  const alignment = useContext(LabelAlignmentContext);
  return (
    <OptionalPressable onPress={onPress} style={styles.cell}>
      <View testID="stat-label" onLayout={onLayout} style={{ minHeight: alignment.minHeight }}>
        <View onLayout={alignment.onLayout} style={styles.labelRow}>
          <Text variant="caption" color="textSubtle" style={styles.label}>
            {label}
          </Text>
          {onPress && <Icon name="info" size="xs" color="textSubtle" />}
        </View>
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
    </OptionalPressable>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  leftSlot: { width: '50%', paddingRight: spacing.row, borderRightWidth: borderWidths.thin },
  rightSlot: { width: '50%', paddingLeft: spacing.row },
  cell: { paddingVertical: spacing.row, gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
