import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/lib/components/Icon';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import { sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

export type OpenRowRef = RefObject<SwipeableMethods | null>;

interface SwipeToDeleteProps {
  /** FlashList reuses a row for another item, which must not appear open. */
  itemKey: string;
  /** Shared by the rows of a list, so that opening one closes the other. */
  openRowRef: OpenRowRef;
  onDelete: () => void;
  children: ReactNode;
}

/** The revealed button is hidden from screen readers: give `children` an accessibility action. */
export function SwipeToDelete({
  itemKey,
  openRowRef,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => swipeableRef.current?.reset(), [itemKey]);

  function closeOtherRow(): void {
    if (openRowRef.current !== swipeableRef.current) openRowRef.current?.close();
    openRowRef.current = swipeableRef.current;
  }

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={closeOtherRow}
      childrenContainerStyle={{ backgroundColor: colors.background }}
      renderRightActions={() => (
        <Pressable
          aria-hidden
          tabIndex={-1}
          haptic="impact"
          onPress={requestDeletion}
          style={[styles.action, { backgroundColor: colors.lossFill }]}
        >
          <Icon name="trash-2" color="textOnFill" />
          <Text
            variant="captionStrong"
            color="textOnFill"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {t('actions.delete')}
          </Text>
        </Pressable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: sizes.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
