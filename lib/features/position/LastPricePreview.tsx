import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/lib/components/Card';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { useFormat } from '@/lib/components/useFormat';
import type { Holding } from '@/lib/domain/ledger/types';
import type { Centavos } from '@/lib/domain/money';
import { valuePosition } from '@/lib/domain/portfolios/valuation';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatPercent, UNDEFINED_VALUE } from '@/lib/i18n/formatNumber';
import { getResultColor } from '@/lib/theme/colors';

interface LastPricePreviewProps {
  holding: Holding;
  lastPrice: Centavos | null;
}

export function LastPricePreview({ holding, lastPrice }: LastPricePreviewProps): ReactElement {
  const { t } = useTranslation(['position', 'common']);
  const { formatMoney } = useFormat();
  const { formatPrice } = useTradeTerms();
  const { marketValue, unrealizedResult, unrealizedReturn } = valuePosition(holding, lastPrice);
  const resultColor = getResultColor(unrealizedResult ?? 0);
  return (
    <Card variant="filled">
      <LabelValueRow
        isCompact
        label={t('common:terms.averagePrice')}
        value={formatPrice(holding.ticker, holding.averagePrice)}
      />
      {holding.assetClass !== 'future' && (
        <LabelValueRow
          isCompact
          label={t('hero.marketValue')}
          value={lastPrice === null ? UNDEFINED_VALUE : formatMoney(marketValue)}
        />
      )}
      <LabelValueRow
        isCompact
        label={t('lastPrice.unrealizedResult')}
        valueColor={resultColor}
        value={
          unrealizedResult === null
            ? UNDEFINED_VALUE
            : formatMoney(unrealizedResult, { isSigned: true })
        }
      />
      <LabelValueRow
        isCompact
        label={t('lastPrice.unrealizedReturn')}
        valueColor={resultColor}
        value={formatPercent(unrealizedReturn, { isSigned: true, minDecimals: 2 })}
      />
    </Card>
  );
}
