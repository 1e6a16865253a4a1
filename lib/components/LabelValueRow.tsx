import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface LabelValueRowProps {
  label: string;
  value: string;
  hint?: string;
  valueColor?: ColorName;
  /** The sign before the label when rows are laid out as a sum. An empty one only indents. */
  operator?: string;
  isEmphasized?: boolean;
  isCompact?: boolean;
  onPress?: () => void;
  /** What pressing does. `info` follows the label; any other icon follows the value. */
  actionIcon?: IconName;
}

export function LabelValueRow({
  label,
  value,
  hint,
  valueColor,
  operator,
  isEmphasized = false,
  isCompact = false,
  onPress,
  actionIcon = 'info',
}: LabelValueRowProps): ReactElement {
  const rowStyle = [styles.row, { paddingVertical: isCompact ? spacing.xs : spacing.md }];
  const labelColor = isEmphasized ? 'textPrimary' : 'textSubtle';
  const content = (
    <>
      {operator !== undefined && (
        <Text variant="value" color={labelColor} align="center" style={styles.operator}>
          {operator}
        </Text>
      )}
      <View style={styles.labels}>
        <View style={styles.inline}>
          <Text
            variant={isEmphasized ? 'value' : 'label'}
            color={labelColor}
            style={styles.shrinkable}
          >
            {label}
          </Text>
          {onPress && actionIcon === 'info' && <Icon name="info" size="xs" color="textSubtle" />}
        </View>
        {hint ? (
          <Text variant="footnote" color="textSubtle">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.inline, styles.value]}>
        <Text
          variant={isEmphasized ? 'rowTitle' : 'value'}
          color={valueColor}
          align="right"
          isTabular
          style={styles.shrinkable}
        >
          {value}
        </Text>
        {onPress && actionIcon !== 'info' && (
          <Icon name={actionIcon} size="sm" color="textSubtle" />
        )}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    );
  return (
    <Pressable onPress={() => onPress()} style={rowStyle}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
  operator: { minWidth: spacing.md, marginRight: -spacing.xs },
  labels: { flexGrow: 1, flexBasis: '35%' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { marginLeft: 'auto', maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
});
