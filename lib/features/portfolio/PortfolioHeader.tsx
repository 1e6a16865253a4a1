import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/lib/components/Chip';
import { Header } from '@/lib/components/Header';
import { IconButton } from '@/lib/components/IconButton';
import { useFormat } from '@/lib/components/useFormat';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { useSettings, useUpdateSettings } from '@/lib/store/useSettings';

import { PortfolioSelectorSheet } from './manage/PortfolioSelectorSheet';
import type { PortfolioView } from './usePortfolioView';

export function PortfolioHeader({ view }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { formatMoney } = useFormat();
  const { hideAmounts } = useSettings();
  const updateSettings = useUpdateSettings();
  const name = usePortfolioName()(view.portfolio);
  const [isSelectorOpen, setIsSelectorOpen] = useState(false);
  const { rows, total } = view.valuation;
  const summaryTitle =
    rows.length > 0 ? formatMoney(total.marketValue) : t('common:tabs.portfolio');

  return (
    <>
      <Header
        summary={{ title: summaryTitle }}
        leading={
          <Chip
            isFilled
            label={name}
            accessibilityLabel={t('selector.open', { name })}
            trailingIcon="chevron-down"
            onPress={() => setIsSelectorOpen(true)}
          />
        }
        trailing={
          <IconButton
            icon={hideAmounts ? 'eye-off' : 'eye'}
            label={t(hideAmounts ? 'common:amounts.show' : 'common:amounts.hide')}
            onPress={() => updateSettings({ hideAmounts: !hideAmounts })}
          />
        }
      />
      <PortfolioSelectorSheet isOpen={isSelectorOpen} onClose={() => setIsSelectorOpen(false)} />
    </>
  );
}
