import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/lib/components/OverlayProvider';
import { OptionSheet } from '@/lib/components/sheet/OptionSheet';
import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import { isFutureTicker } from '@/lib/domain/instruments/derivatives';
import { buildAssetClassDraft } from '@/lib/domain/position/positionDrafts';
import type { AssetClass } from '@/lib/domain/records';
import { useRecords } from '@/lib/records/useRecords';
import { useSaveStatus } from '@/lib/records/useSaveStatus';

/** The classes that share the suffix 11 come first, since they are the usual correction. */
const SELECTABLE_CLASSES: readonly AssetClass[] = [
  'stock',
  'fii',
  'etf',
  'unit',
  'fiagro',
  'bdr',
  'fixedIncomeEtf',
  'infrastructureFund',
  'otherFund',
  'subscriptionRight',
  'option',
];

interface AssetClassSheetProps {
  ticker: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AssetClassSheet({ ticker, isOpen, onClose }: AssetClassSheetProps): ReactElement {
  const { t } = useTranslation(['position', 'common']);
  const { instrument: instruments } = useRecords();
  const { saveDrafts } = useSaveStatus();
  const { showToast } = useToast();
  // A future's amount needs the point value that only its ticker gives.
  const assetClasses: readonly AssetClass[] = isFutureTicker(ticker)
    ? ['future', ...SELECTABLE_CLASSES]
    : SELECTABLE_CLASSES;

  async function saveAssetClass(assetClass: AssetClass): Promise<void> {
    const isSaved = await saveDrafts([buildAssetClassDraft(instruments, ticker, assetClass)]);
    if (isSaved) showToast(t('assetClass.saved'));
    else showToast(t('common:states.saveErrorTitle'), 'loss');
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('assetClass.title', { ticker })}
      value={createAssetClassResolver(instruments)(ticker)}
      options={assetClasses.map((assetClass) => ({
        value: assetClass,
        label: t(`common:assetClasses.${assetClass}`),
        hint: t(`assetClass.hints.${assetClass}`),
      }))}
      onSelect={(assetClass) => void saveAssetClass(assetClass)}
    />
  );
}
