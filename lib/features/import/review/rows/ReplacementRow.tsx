import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/lib/components/Switch';
import { formatDate } from '@/lib/i18n/formatDate';
import type { Replacement } from '@/lib/import/preview/types';

import { useTradeDescription } from './useTradeDescription';

interface ReplacementRowProps {
  replacement: Replacement;
  onChange: (manualTradeId: string, isEnabled: boolean) => void;
}

export function ReplacementRow({ replacement, onChange }: ReplacementRowProps): ReactElement {
  const { t } = useTranslation('import');
  const describeTrade = useTradeDescription();
  const { manualTrade, isEnabled } = replacement;
  const outcome = t(isEnabled ? 'replacement.replaced' : 'replacement.kept');
  return (
    <Switch
      label={t('replacement.label', {
        ticker: manualTrade.ticker,
        date: formatDate(manualTrade.date),
      })}
      hint={`${describeTrade(manualTrade)}\n${outcome}`}
      value={isEnabled}
      onChange={(value) => onChange(manualTrade.id, value)}
    />
  );
}
