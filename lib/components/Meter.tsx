import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

const FULL_PERCENT = 100;

interface MeterProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  label: string;
  height?: number;
}

export function Meter({ fraction, label, height = sizes.meter }: MeterProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * FULL_PERCENT;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={FULL_PERCENT}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, height, backgroundColor: colors.chartGain }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.full, overflow: 'hidden' },
  fill: { borderRadius: radii.full },
});
