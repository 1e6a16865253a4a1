import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { iconSizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

import { LOGO_CHECK_PATH, LOGO_CHECK_WIDTH, LOGO_SIZE, LOGO_SLIP_PATH } from './logoPaths';
import { Text } from './Text';

interface LogoProps {
  hasName?: boolean;
}

export function Logo({ hasName = false }: LogoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('appName')}
      style={[styles.logo, hasName && styles.flush]}
    >
      <Svg width={iconSizes.xxl} height={iconSizes.xxl} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        <Path d={LOGO_SLIP_PATH} fill={colors.accentFill} />
        <Path
          d={LOGO_CHECK_PATH}
          fill="none"
          stroke={colors.textOnFill}
          strokeWidth={LOGO_CHECK_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {hasName && (
        <Text variant="subheading" maxFontSizeMultiplier={maxFontScales.compact}>
          {t('appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Cancels the blank margin inside the mark's view box.
  flush: { marginLeft: -spacing.xs },
});
