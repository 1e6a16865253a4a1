import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import type { LedgerWarning } from '@/lib/domain/ledger/types';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { useCalculation } from '@/lib/records/useCalculation';

import { AssetClassSheet } from './AssetClassSheet';
import { getResolutionHref } from './getResolutionHref';

export function LedgerWarningBanner({ warning }: { warning: LedgerWarning }): ReactElement {
  const { t } = useTranslation(['position', 'events']);
  const calculation = useCalculation();
  const [isClassSheetOpen, setIsClassSheetOpen] = useState(false);
  const { code, ticker } = warning;
  const resolutionHref = getResolutionHref(calculation, warning);
  const isClassUnknown = code === 'unknownAssetClass';
  const values = {
    ticker,
    date: formatDate(code === 'shortPosition' ? warning.shortSince : warning.date),
    quantity: code === 'shortPosition' ? formatQuantity(warning.quantity) : '',
    reason: code === 'actionRefused' ? t(`events:refusals.${warning.refusal}`, { ticker }) : '',
  };
  const action = {
    label: t(`warnings.${code}.action`),
    onPress: () => (resolutionHref ? router.push(resolutionHref) : setIsClassSheetOpen(true)),
  };

  return (
    <View>
      <Banner
        tone="due"
        icon="alert-triangle"
        title={t(`warnings.${code}.title`, values)}
        message={t(`warnings.${code}.message`, values)}
        action={resolutionHref || isClassUnknown ? action : undefined}
      />
      {isClassUnknown && (
        <AssetClassSheet
          ticker={ticker}
          isOpen={isClassSheetOpen}
          onClose={() => setIsClassSheetOpen(false)}
        />
      )}
    </View>
  );
}
