import type { ReactElement } from 'react';

import type { Centavos } from '@/lib/domain/money';
import { formatPercent } from '@/lib/i18n/formatNumber';
import { getResultColor } from '@/lib/theme/colors';

import { Text } from './Text';
import { useFormat } from './useFormat';

interface ChangeLineProps {
  amount: Centavos;
  /** The relative change: 0.0412 is +4,12%. */
  fraction?: number | null;
  suffix?: string;
  /** For a list row: smaller, right-aligned, with one unsigned decimal in the percentage. */
  isCompact?: boolean;
}

export function ChangeLine({
  amount,
  fraction = null,
  suffix,
  isCompact = false,
}: ChangeLineProps): ReactElement {
  const { formatMoney } = useFormat();
  const triangle = amount > 0 ? '▲' : '▼';
  const parts = [formatMoney(Math.abs(amount))];
  if (fraction !== null) {
    const percent = isCompact
      ? formatPercent(Math.abs(fraction), { minDecimals: 1, maxDecimals: 1 })
      : formatPercent(fraction, { isSigned: true, minDecimals: 2 });
    parts.push(`(${percent})`);
  }
  const color = getResultColor(amount, 'textSubtle');

  return (
    <Text
      variant={isCompact ? 'captionStrong' : 'bodyStrong'}
      color={color}
      align={isCompact ? 'right' : undefined}
      isTabular
    >
      {amount !== 0 && <Text variant="micro" color={color}>{`${triangle}\u00A0\u00A0`}</Text>}
      {parts.join(' ')}
      {suffix ? (
        <Text variant={isCompact ? 'caption' : 'body'} color="textSubtle">{` ${suffix}`}</Text>
      ) : null}
    </Text>
  );
}
