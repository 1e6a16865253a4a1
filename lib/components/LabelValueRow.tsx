import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { OptionalPressable } from './OptionalPressable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface LabelValueRowProps {
  label: string;
  value: string;
  /** Shown before `value` as `100 → 200`, unless they are equal. */
  previousValue?: string;
  hint?: string;
  valueColor?: ColorName;
  /** The sign before the label when rows are laid out as a sum. An empty one only indents. */
  operator?: string;
  isEmphasized?: boolean;
  isCompact?: boolean;
  onPress?: () => void;
  /** Indicates the effect of `onPress`. `info` follows the label; any other icon follows the value. */
  actionIcon?: IconName;
}

export function LabelValueRow({
  label,
  value,
  previousValue = value,
  hint,
  valueColor,
  operator,
  isEmphasized = false,
  isCompact = false,
  onPress,
  actionIcon = 'info',
}: LabelValueRowProps): ReactElement {
  const { t } = useTranslation();
  const isChanged = previousValue !== value;
  const rowStyle = [styles.row, { paddingVertical: isCompact ? spacing.xs : spacing.md }];
  const labelColor = isEmphasized ? 'textPrimary' : 'textSubtle';
  const isLargeText = useIsLargeText();
  const columnBasis = operator === undefined ? styles.labelBasis : styles.operatorBasis;
  const changeProps = isChanged &&
    !onPress && {
      role: 'group' as const,
      'aria-label': t('amounts.change', { label, before: previousValue, after: value }),
      accessibilityHint: hint,
    };

  return (
    <OptionalPressable {...changeProps} onPress={onPress} style={rowStyle}>
      <View style={[styles.leading, isLargeText ? styles.contentBasis : columnBasis]}>
        {operator !== undefined && (
          <Text variant="value" color={labelColor} align="center" style={styles.operator}>
            {operator}
          </Text>
        )}
        <View style={styles.shrinkable}>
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
      </View>
      <View style={[styles.inline, styles.value]}>
        <Text
          variant={isEmphasized ? 'rowTitle' : 'value'}
          color={valueColor}
          align="right"
          isTabular
          style={styles.shrinkable}
        >
          {isChanged && (
            <Text variant="label" color="textSubtle" isTabular>{`${previousValue}\u00A0→ `}</Text>
          )}
          {value}
        </Text>
        {onPress && actionIcon !== 'info' && (
          <Icon name={actionIcon} size="sm" color="textSubtle" />
        )}
      </View>
    </OptionalPressable>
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
  leading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The value moves to its own line when less than this basis remains for the label.
  labelBasis: { flexBasis: '33%' },
  operatorBasis: { flexBasis: '42%' },
  contentBasis: { maxWidth: '100%' },
  operator: { minWidth: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { marginLeft: 'auto', maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
});
