import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { radii, sizes } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

const ICON_SIZES = { tile: 'md', tileLarge: 'md', actionCircle: 'lg', emptyCircle: 'xxl' } as const;

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
  size?: keyof typeof ICON_SIZES;
  isRound?: boolean;
}

export function IconTile({
  icon,
  color = 'textPrimary',
  background = 'surfaceSecondary',
  size = 'tile',
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const shape = {
    width: sizes[size],
    height: sizes[size],
    borderRadius: isRound ? radii.full : radii.md,
  };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
