import { useScrollToTop } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { contentColumn } from './contentColumn';
import { ScrolledPastHeroContext } from './screenScroll';

type ScrollRef = Parameters<typeof useScrollToTop>[0];

export interface ScreenChromeProps {
  header?: ReactNode;
  /** Pinned to the bottom and above the keyboard; usually a `DockedBar`. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset, and pressing the active tab scrolls to the top. */
  isTab?: boolean;
}

interface ScreenFrameProps extends ScreenChromeProps {
  isPastHero: boolean;
  scrollRef: ScrollRef;
  onFooterLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

function ScrollToTopListener({ scrollRef }: { scrollRef: ScrollRef }): null {
  useScrollToTop(scrollRef);
  return null;
}

/** The layout that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  header,
  footer,
  isTab = false,
  isPastHero,
  scrollRef,
  onFooterLayout,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const backgroundColor = colors.background;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.fill, contentColumn]}>
        <ScrolledPastHeroContext value={isPastHero}>{header}</ScrolledPastHeroContext>
        {children}
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View onLayout={onFooterLayout} style={{ backgroundColor, paddingBottom: bottomInset }}>
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
      {isTab && <ScrollToTopListener scrollRef={scrollRef} />}
    </View>
  );
}

export function useContentBottomPadding({ footer, isTab }: ScreenChromeProps): number {
  const insets = useSafeAreaInsets();
  return spacing.section + (footer || isTab ? 0 : insets.bottom);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
