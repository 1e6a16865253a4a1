import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { playHaptic } from '@/lib/components/haptics';
import { durations, sizes } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_BOX = '-36 -36 72 72';
const CIRCLE_RADIUS = 36;
const CHECK_PATH = 'M-14 1 L-4 11 L15 -10';
const CHECK_LENGTH = 43;
const CHECK_STROKE_WIDTH = 5;

/** Draws its check and plays the success haptic on mount. */
export function SuccessMark(): ReactElement {
  const { colors } = useTheme();
  const hiddenLength = useSharedValue(CHECK_LENGTH);
  const checkProps = useAnimatedProps(() => ({ strokeDashoffset: hiddenLength.get() }));

  useEffect(() => {
    playHaptic('success');
    hiddenLength.set(withDelay(durations.fast, withTiming(0, { duration: durations.regular })));
  }, [hiddenLength]);

  return (
    <Svg aria-hidden width={sizes.emptyCircle} height={sizes.emptyCircle} viewBox={VIEW_BOX}>
      <Circle r={CIRCLE_RADIUS} fill={colors.accentFill} />
      <AnimatedPath
        d={CHECK_PATH}
        fill="none"
        stroke={colors.textOnFill}
        strokeWidth={CHECK_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={CHECK_LENGTH}
        animatedProps={checkProps}
      />
    </Svg>
  );
}
