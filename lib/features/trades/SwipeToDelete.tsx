import { useRecyclingState } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/lib/components/Icon';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import { sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

/** The default spring takes seconds to settle, and the row ignores presses until it has. */
const SWIPE_SPRING = { mass: 1, stiffness: 600, damping: 45 };

export type OpenRowRef = RefObject<SwipeableMethods | null>;

interface SwipeToDeleteProps {
  /** FlashList reuses a row for another item, which must not appear open. */
  itemKey: string;
  /** Shared by the rows of a list, so that opening one closes the other. */
  openRowRef: OpenRowRef;
  onDelete: () => void;
  /** The row must ignore presses while `isSwiped`, since releasing the swipe can count as one. */
  children: (isSwiped: boolean) => ReactNode;
}

/** A screen reader cannot swipe: give `children` an accessibility action that deletes. */
export function SwipeToDelete({
  itemKey,
  openRowRef,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemKey]);

  useEffect(() => swipeableRef.current?.reset(), [itemKey]);

  const startSwipe = useCallback(() => {
    if (openRowRef.current !== swipeableRef.current) openRowRef.current?.close();
    openRowRef.current = swipeableRef.current;
    setIsSwiped(true);
  }, [openRowRef, setIsSwiped]);
  const endSwipe = useCallback(() => setIsSwiped(false), [setIsSwiped]);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      animationOptions={SWIPE_SPRING}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={endSwipe}
      childrenContainerStyle={{ backgroundColor: colors.background }}
      renderRightActions={() => (
        <View style={styles.actionSlot}>
          {isSwiped && <DeleteAction onPress={requestDeletion} />}
        </View>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

function DeleteAction({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Pressable
      haptic="impact"
      onPress={() => onPress()}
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
  );
}

const styles = StyleSheet.create({
  actionSlot: { width: sizes.swipeAction },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
