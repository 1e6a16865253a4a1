import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { durations, sizes, spacing } from '@/lib/theme/metrics';

import { ScreenFrame, useContentBottomPadding, type ScreenChromeProps } from './ScreenFrame';
import { useScrollTracking } from './screenScroll';

interface ScreenProps extends ScreenChromeProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling screen with side gutters that keeps the focused field above the keyboard. */
export function Screen({ contentStyle, children, ...chromeProps }: ScreenProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { isPastHero, onScroll } = useScrollTracking();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = useContentBottomPadding(chromeProps);
  return (
    <ScreenFrame
      {...chromeProps}
      isPastHero={isPastHero}
      scrollRef={scrollRef}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + sizes.touchTarget}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={onScroll}
        scrollEventThrottle={durations.scrollThrottle}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

/** Extends its children over the screen's side gutters. */
export function FullBleed({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.fullBleed}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  fullBleed: { marginHorizontal: -spacing.gutter },
});
