import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';

import type { Centavos } from '@/lib/domain/money';
import { CURRENCY_SYMBOL, formatMoney, HIDDEN_DIGITS, splitMoney } from '@/lib/i18n/formatNumber';
import { getResultColor, type ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';
import { typography } from '@/lib/theme/typography';

import { useAmountsHidden } from './AmountVisibility';
import { Text } from './Text';
import { useFittedFontSize } from './useFittedFontSize';

/** Proportions of the integer part's font size. */
const SYMBOL = { scale: 0.62, top: 0.14 };
const CENTS = { scale: 0.42, top: 0.17 };
const LINE_HEIGHT = 1.22;
const TRACKING = -0.03;
const SYMBOL_GAP = 0.14;

function getRunStyle(baseSize: number, { scale, top } = { scale: 1, top: 0 }): TextStyle {
  const fontSize = baseSize * scale;
  return {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    letterSpacing: fontSize * TRACKING,
    marginTop: baseSize * top,
  };
}

interface HeroAmountProps {
  value: Centavos;
  caption?: string;
  /** Adds the plus sign, and the gain or loss colour. */
  isResult?: boolean;
  color?: ColorName;
  isCentered?: boolean;
}

export function HeroAmount({
  value,
  caption,
  isResult = false,
  color,
  isCentered = false,
}: HeroAmountProps): ReactElement {
  const { t } = useTranslation();
  const isHidden = useAmountsHidden();
  const { sign, integer, fraction } = isHidden
    ? { sign: '', integer: HIDDEN_DIGITS, fraction: '' }
    : splitMoney(value, { isSigned: isResult });
  const symbol = sign + CURRENCY_SYMBOL;
  const characterCount =
    symbol.length * SYMBOL.scale + integer.length + fraction.length * CENTS.scale;
  const { fontSize, onLayout } = useFittedFontSize(characterCount, typography.hero.fontSize);
  const textColor = color ?? (isResult ? getResultColor(value) : 'textPrimary');
  const runProps = { variant: 'hero', isTabular: true, allowFontScaling: false } as const;

  return (
    <View onLayout={onLayout} style={styles.container}>
      {caption ? (
        <Text variant="bodyStrong" color="textSubtle" align={isCentered ? 'center' : undefined}>
          {caption}
        </Text>
      ) : null}
      <View
        accessible
        role="group"
        aria-label={isHidden ? t('amounts.hidden') : formatMoney(value, { isSigned: isResult })}
        style={[styles.runs, isCentered && styles.centered]}
      >
        <Text
          {...runProps}
          color={textColor}
          style={[getRunStyle(fontSize, SYMBOL), { marginRight: fontSize * SYMBOL_GAP }]}
        >
          {symbol}
        </Text>
        <Text
          {...runProps}
          color={textColor}
          style={getRunStyle(fontSize, isHidden ? SYMBOL : undefined)}
        >
          {integer}
        </Text>
        <Text
          {...runProps}
          color={textColor === 'textPrimary' ? 'textSubtle' : textColor}
          style={[getRunStyle(fontSize, CENTS), styles.cents]}
        >
          {fraction}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  runs: { flexDirection: 'row', alignItems: 'flex-start', minHeight: typography.hero.lineHeight },
  centered: { justifyContent: 'center' },
  cents: { marginLeft: spacing.xxs },
});
