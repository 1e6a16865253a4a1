import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ChangeLine } from '@/lib/components/ChangeLine';
import type { Centavos } from '@/lib/domain/money';

/** Below this window width, the percentage would wrap every line of the row's left column. */
const MIN_PERCENTAGE_WIDTH = 350;

interface RowChangeLineProps {
  amount: Centavos;
  fraction: number | null;
}

export function RowChangeLine({ amount, fraction }: RowChangeLineProps): ReactElement {
  const hasPercentage = useWindowDimensions().width >= MIN_PERCENTAGE_WIDTH;
  return <ChangeLine isCompact amount={amount} fraction={hasPercentage ? fraction : null} />;
}
