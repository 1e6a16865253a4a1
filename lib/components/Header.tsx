import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, sizes, spacing } from '@/lib/theme/metrics';
import { maxFontScales } from '@/lib/theme/typography';

import { IconButton } from './IconButton';
import { ScrolledPastHeroContext } from './screenScroll';
import { Text } from './Text';

interface HeaderSummary {
  title: string;
  subtitle?: string;
}

interface HeaderProps {
  title?: string;
  /** Appears in the centre once the hero has scrolled away. */
  summary?: HeaderSummary;
  onBack?: () => void;
  onClose?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function Summary({ title, subtitle }: HeaderSummary): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: durations.fast })), [opacity]);
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.compact,
  } as const;
  return (
    <Animated.View style={fadeStyle}>
      <Text variant="headerTitle" isTabular {...textProps}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="micro" color="textSubtle" {...textProps}>
          {subtitle}
        </Text>
      ) : null}
    </Animated.View>
  );
}

export function Header({
  title,
  summary,
  onBack,
  onClose,
  leading,
  trailing,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const isPastHero = useContext(ScrolledPastHeroContext);
  const visibleSummary = isPastHero ? summary : undefined;
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="arrow-left" label={t('actions.back')} onPress={onBack} />}
        {onClose && <IconButton icon="x" label={t('actions.close')} onPress={onClose} />}
        {leading ? <View style={styles.leading}>{leading}</View> : null}
      </View>
      <View style={styles.center}>
        {visibleSummary && <Summary {...visibleSummary} />}
        {title && !visibleSummary ? (
          <Text
            role="heading"
            variant="headerTitle"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  leading: { flexShrink: 1, marginLeft: spacing.md },
  center: { flexShrink: 1, maxWidth: '60%' },
  trailing: { justifyContent: 'flex-end' },
});
