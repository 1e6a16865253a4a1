import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedList, Divider } from '@/lib/components/Divider';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { useFormat } from '@/lib/components/useFormat';
import type { Position } from '@/lib/domain/ledger/types';
import type { Centavos } from '@/lib/domain/money';
import type { ExpiringSeries } from '@/lib/domain/position/expiringSeries';
import { formatDate } from '@/lib/i18n/formatDate';
import { UNDEFINED_VALUE } from '@/lib/i18n/formatNumber';

import { AssetClassSheet } from './AssetClassSheet';
import { ExpirySheet } from './ExpirySheet';

interface PositionFactsProps {
  position: Position;
  series: ExpiringSeries | null;
  incomeTotal: Centavos;
}

export function PositionFacts({ position, series, incomeTotal }: PositionFactsProps): ReactElement {
  const { t } = useTranslation(['position', 'common']);
  const { formatMoney } = useFormat();
  const [openSheet, setOpenSheet] = useState<'assetClass' | 'expiry' | null>(null);
  const { ticker, assetClass, fractionCost } = position;
  const expiryDate = series?.expiryDate ?? position.expiryDate;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View>
      <Divider />
      <DividedList>
        <LabelValueRow
          label={t('summary.assetClass')}
          value={assetClass ? t(`common:assetClasses.${assetClass}`) : t('summary.unknownClass')}
          actionIcon="edit-2"
          onPress={() => setOpenSheet('assetClass')}
        />
        {(series !== null || expiryDate !== null) && (
          <LabelValueRow
            label={t('summary.expiry')}
            value={expiryDate === null ? UNDEFINED_VALUE : formatDate(expiryDate)}
            actionIcon="edit-2"
            onPress={series ? () => setOpenSheet('expiry') : undefined}
          />
        )}
        {incomeTotal > 0 && (
          <LabelValueRow label={t('summary.income')} value={formatMoney(incomeTotal)} />
        )}
        {fractionCost !== null && (
          <LabelValueRow
            label={t('summary.fraction')}
            hint={t('summary.fractionHint')}
            value={formatMoney(Math.abs(fractionCost))}
          />
        )}
      </DividedList>
      <Divider />
      <AssetClassSheet ticker={ticker} isOpen={openSheet === 'assetClass'} onClose={closeSheet} />
      {series && (
        <ExpirySheet series={series} isOpen={openSheet === 'expiry'} onClose={closeSheet} />
      )}
    </View>
  );
}
