import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/ThemeProvider';
import {
  getMaxFontScale,
  tabularFigures,
  typography,
  type TextVariant,
} from '@/lib/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        isTabular && tabularFigures,
        style,
      ]}
      {...textProps}
    />
  );
}
