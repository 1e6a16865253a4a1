import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/lib/components/Switch';
import { formatDate } from '@/lib/i18n/formatDate';
import type { Replacement } from '@/lib/import/preview/types';

import { useTradeDescription } from './useTradeDescription';

interface ReplacementRowProps {
  replacement: Replacement;
  onChange: (typedTradeId: string, isEnabled: boolean) => void;
}

export function ReplacementRow({ replacement, onChange }: ReplacementRowProps): ReactElement {
  const { t } = useTranslation('import');
  const describeTrade = useTradeDescription();
  const { typedTrade, isEnabled } = replacement;
  const outcome = t(isEnabled ? 'replacement.replaced' : 'replacement.kept');
  return (
    <Switch
      label={t('replacement.label', {
        ticker: typedTrade.ticker,
        date: formatDate(typedTrade.date),
      })}
      hint={`${describeTrade(typedTrade)}\n${outcome}`}
      value={isEnabled}
      onChange={(value) => onChange(typedTrade.id, value)}
    />
  );
}
