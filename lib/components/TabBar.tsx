import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TONE_COLORS } from '@/lib/theme/colors';
import { borderWidths, radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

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
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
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
        {items.map(({ key, label, icon, dot }) => {
          const isActive = key === activeKey;
          const color = isActive ? 'gain' : 'textSupporting';
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={isActive}
              aria-label={dot ? t(`tabDots.${dot}`, { label }) : label}
              feedback="pill"
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <View>
                <Icon name={icon} size="xl" color={color} />
                {dot && (
                  <View
                    style={[
                      styles.dot,
                      {
                        backgroundColor: colors[TONE_COLORS[dot].fill],
                        borderColor: colors.background,
                      },
                    ]}
                  />
                )}
              </View>
              <Text
                variant="micro"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const DOT_SIZE = sizes.dot + 2 * spacing.xxs;

const styles = StyleSheet.create({
  bar: { borderTopWidth: borderWidths.thin },
  tabs: { flexDirection: 'row', minHeight: sizes.tabBar, paddingHorizontal: spacing.xs },
  // Slots grow from their label's width, so the longest label fits a 320-point screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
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
