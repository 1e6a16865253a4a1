import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { borderWidths, radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

const NOTCH_SIZE = 20;
const DASH_PATTERN = [4, 5];

/** A dashed rule between two notches. The card that holds it clips the notches to half circles. */
export function TearLine(): ReactElement {
  const { colors } = useTheme();
  const notch = <View style={[styles.notch, { backgroundColor: colors.background }]} />;
  return (
    <View aria-hidden style={styles.row}>
      {notch}
      <View style={styles.rule}>
        <Svg width="100%" height={NOTCH_SIZE}>
          <Line
            x1={0}
            x2="100%"
            y1="50%"
            y2="50%"
            stroke={colors.controlOutline}
            strokeWidth={borderWidths.thin}
            strokeDasharray={DASH_PATTERN}
          />
        </Svg>
      </View>
      {notch}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: -NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.full },
  rule: { flex: 1 },
});
