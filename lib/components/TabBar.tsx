import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TONE_COLORS } from '@/lib/theme/colors';
import { borderWidths, radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales, typography } from '@/lib/theme/typography';

import { contentColumn } from './contentColumn';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface TabBarItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  dot?: 'due' | 'loss';
}

/** The width of the longest label, "Performance", with a margin. All labels shrink together. */
const MAX_LABEL_WIDTH_EM = 6.7;
const INACTIVE_ICON_SCALE = 0.92;
const ACTIVATION_SPRING = { stiffness: 400, damping: 12, mass: 0.7 };

interface TabProps {
  item: TabBarItem;
  isActive: boolean;
  labelFontSize: number;
  onPress: () => void;
}

function Tab({ item, isActive, labelFontSize, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, icon, dot } = item;
  const color = isActive ? 'gain' : 'textSupporting';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isActive ? 1 : INACTIVE_ICON_SCALE, ACTIVATION_SPRING) }],
  }));
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={dot ? t(`tabDots.${dot}`, { label }) : label}
      feedback="pill"
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={iconStyle}>
        <Icon name={icon} size="xl" color={color} />
        {dot && (
          <View
            style={[
              styles.dot,
              { backgroundColor: colors[TONE_COLORS[dot].fill], borderColor: colors.background },
            ]}
          />
        )}
      </Animated.View>
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: labelFontSize, lineHeight: labelFontSize + spacing.xs }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface TabBarProps<Key extends string> {
  items: readonly TabBarItem<Key>[];
  activeKey: string;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  items,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const labelFontSize = Math.min(
    typography.micro.fontSize * Math.min(fontScale, maxFontScales.compact),
    width / items.length / MAX_LABEL_WIDTH_EM,
  );
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={[contentColumn, styles.tabs]}>
        {items.map((item) => (
          <Tab
            key={item.key}
            item={item}
            isActive={item.key === activeKey}
            labelFontSize={labelFontSize}
            onPress={() => onSelect(item.key)}
          />
        ))}
      </View>
    </View>
  );
}

const DOT_SIZE = sizes.dot + 2 * spacing.xxs;

const styles = StyleSheet.create({
  bar: { borderTopWidth: borderWidths.thin },
  tabs: { flexDirection: 'row', minHeight: sizes.tabBar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  dot: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xs,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: spacing.xxs,
  },
});
