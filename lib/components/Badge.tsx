import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '@/lib/theme/colors';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  /** `muted` is the tone's text on grey; `solid` is near-black text on the vivid fill. */
  variant?: 'tinted' | 'muted' | 'solid';
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  variant = 'tinted',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint, fill } = TONE_COLORS[tone];
  const background = ({ tinted: tint, muted: 'surfaceSecondary', solid: fill } as const)[variant];
  const color = variant === 'solid' && tone !== 'neutral' ? 'textOnFill' : text;
  // The outer row keeps the badge at its content width without overriding the parent's alignment.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size="xs" color={color} />}
        <Text variant="footnoteStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    minHeight: sizes.badge,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
