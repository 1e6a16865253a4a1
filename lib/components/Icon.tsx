import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '@/lib/theme/colors';
import { iconSizes } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Feather
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={maxFontScales.compact}
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
    />
  );
}
