import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn } from '@/lib/components/contentColumn';
import { Divider } from '@/lib/components/Divider';
import { IconButton } from '@/lib/components/IconButton';
import { Text } from '@/lib/components/Text';
import { borderWidths, durations, radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 600;
const HANDLE_WIDTH = 40;
const ENTER_TIMING = { duration: durations.sheetEnter, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: durations.sheetExit, easing: Easing.in(Easing.cubic) };

export interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);

  useEffect(() => {
    progress.set(isOpen ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING));
  }, [isOpen, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissed) onClose();
      // `onClose` may leave the sheet open, so the offset always returns to 0.
      dragOffset.set(
        withDelay(
          isDismissed ? durations.sheetExit : 0,
          withTiming(0, { duration: durations.regular }),
        ),
      );
    });

  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            contentColumn,
            styles.panel,
            {
              backgroundColor: colors.surface,
              borderColor: colors.divider,
              paddingBottom: insets.bottom + spacing.md,
            },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.divider }]} />
              <View style={styles.titleRow}>
                <Text role="heading" variant="sheetTitle" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="x"
                  color="textSubtle"
                  label={t('actions.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            tabIndex={isScrollable ? 0 : undefined}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && isScrollable ? <Divider /> : null}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    borderTopWidth: borderWidths.thin,
  },
  handle: {
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  scroll: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
