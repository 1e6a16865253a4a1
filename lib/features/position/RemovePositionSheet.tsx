import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SaveErrorBanner } from '@/lib/components/Banner';
import { OptionList } from '@/lib/components/OptionList';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import {
  buildRemovalDrafts,
  findSourceTicker,
  listPortfolioTrades,
} from '@/lib/domain/position/removal';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { useRecords } from '@/lib/records/useRecords';

import { KEEP_TRADES, useDisposalOptions } from './useDisposalOptions';
import { usePortfolioLabel } from './usePortfolioLabel';

interface RemovePositionSheetProps {
  detail: PositionDetail;
  portfolioId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function RemovePositionSheet({
  detail,
  portfolioId,
  isOpen,
  onClose,
}: RemovePositionSheetProps): ReactElement {
  const { t } = useTranslation('position');
  const records = useRecords();
  const { status, saveDrafts, resetStatus } = useSaveAction();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { ticker } = detail.position;
  const trades = useMemo(
    () => listPortfolioTrades(records, portfolioId, ticker),
    [portfolioId, records, ticker],
  );
  const options = useDisposalOptions(detail, trades[0]);
  const disposal = options[selectedIndex]?.value ?? KEEP_TRADES;
  const sourceTicker = detail.status === 'open' ? findSourceTicker(detail.history) : null;
  const values = { ticker, portfolio: usePortfolioLabel(portfolioId), count: trades.length };
  const hasOnlyInheritedShares = sourceTicker !== null && trades.length === 0;
  const [onlyOption] = options.length === 1 ? options : [];

  function getMessage(): string | undefined {
    if (hasOnlyInheritedShares) return undefined;
    if (trades.length === 0) return t('remove.watchOnly', values);
    if (onlyOption) return `${t('remove.deleteOnly', values)} ${onlyOption.hint}`;
    return t('remove.question', values);
  }

  async function removePosition(): Promise<void> {
    const drafts = buildRemovalDrafts(records, portfolioId, ticker, disposal);
    if (await saveDrafts(drafts, t('remove.done', { ticker }))) onClose();
  }

  function finishClosing(): void {
    if (status === 'saved') navigateBack();
    resetStatus();
    setSelectedIndex(0);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={finishClosing}
      title={t('remove.title', { ticker })}
      message={getMessage()}
      confirmLabel={t(
        disposal.disposalType === 'delete' ? 'remove.confirmDelete' : 'remove.confirm',
      )}
      isLoading={status === 'saving'}
      isConfirmDisabled={hasOnlyInheritedShares}
      onConfirm={() => void removePosition()}
    >
      {options.length > 1 && (
        <OptionList
          options={options.map((option, index) => ({ ...option, value: index }))}
          value={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
      {sourceTicker !== null && (
        <Banner
          title={t('remove.inheritedTitle', { ticker: sourceTicker })}
          message={t('remove.inheritedMessage', { ticker: sourceTicker })}
        />
      )}
      {status === 'failed' && <SaveErrorBanner />}
    </ConfirmSheet>
  );
}
