import type { ReactElement } from 'react';

import type { Centavos } from '@/lib/domain/money';
import { getResultColor } from '@/lib/theme/colors';

import { Text, type TextProps } from './Text';
import { useFormat } from './useFormat';

interface AmountProps extends Omit<TextProps, 'children'> {
  value: Centavos;
  /** Adds the plus sign, and the gain or loss colour. */
  isResult?: boolean;
}

export function Amount({ value, isResult = false, ...textProps }: AmountProps): ReactElement {
  const { formatMoney } = useFormat();
  return (
    <Text
      variant="value"
      color={isResult ? getResultColor(value) : undefined}
      isTabular
      {...textProps}
    >
      {formatMoney(value, { isSigned: isResult })}
    </Text>
  );
}
