import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 44;
const THUMB_SIZE = 20;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? colors.chartGain : colors.controlOutline }]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.paper }, thumbStyle]} />
    </View>
  );
}

interface SwitchProps extends Pick<ListRowProps, 'icon' | 'isFlush' | 'isDisabled'> {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled row; the whole row toggles. */
export function Switch({ label, hint, value, onChange, ...rowProps }: SwitchProps): ReactElement {
  return (
    <ListRow
      role="switch"
      isChecked={value}
      title={label}
      subtitle={hint}
      trailing={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_MARGIN, borderRadius: radii.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
});
