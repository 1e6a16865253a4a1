import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SaveErrorBanner } from '@/lib/components/Banner';
import { CheckMark } from '@/lib/components/CheckMark';
import { DividedList } from '@/lib/components/Divider';
import { ListRow } from '@/lib/components/ListRow';
import type { Option } from '@/lib/components/option';
import { useToast } from '@/lib/components/OverlayProvider';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import { useFormat } from '@/lib/components/useFormat';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import {
  buildRemovalDrafts,
  findSourceTicker,
  listPortfolioTrades,
  type TradeDisposal,
} from '@/lib/domain/position/removal';
import type { Trade } from '@/lib/domain/records';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { useRecords } from '@/lib/records/useRecords';
import { useSaveStatus } from '@/lib/records/useSaveStatus';

import { usePortfolioLabel } from './usePortfolioLabel';

const KEEP_TRADES: TradeDisposal = { disposalType: 'keep' };

interface RemovePositionSheetProps {
  detail: PositionDetail;
  portfolioId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The first option is the default, so deleting comes last. Empty when there is no trade. */
function useDisposalOptions(
  detail: PositionDetail,
  firstTrade: Trade | undefined,
): Option<TradeDisposal>[] {
  const { t } = useTranslation('position');
  const { formatMonthYear } = useFormat();
  const { portfolio: portfolios, watch: watches } = useRecords();
  const getPortfolioName = usePortfolioName();
  if (firstTrade === undefined) return [];

  const { portfolioId, position, status } = detail;
  const options: Option<TradeDisposal>[] = [];
  // A closed position is listed in its portfolio only through its watch.
  const isWatched = watches.some(
    (watch) => watch.portfolioId === portfolioId && watch.ticker === position.ticker,
  );
  if (status !== 'open' && isWatched) {
    options.push({ value: KEEP_TRADES, label: t('remove.keep'), hint: t('remove.keepHint') });
  }
  for (const portfolio of portfolios.filter(({ id }) => id !== portfolioId)) {
    options.push({
      value: { disposalType: 'move', targetPortfolioId: portfolio.id },
      label: t('remove.move', { portfolio: getPortfolioName(portfolio) }),
      hint: t('remove.moveHint'),
    });
  }
  options.push({
    value: { disposalType: 'delete' },
    label: t('remove.delete'),
    hint: t('remove.deleteHint', { month: formatMonthYear(firstTrade.date) }),
    isDestructive: true,
  });
  return options;
}

export function RemovePositionSheet({
  detail,
  portfolioId,
  isOpen,
  onClose,
}: RemovePositionSheetProps): ReactElement {
  const { t } = useTranslation('position');
  const records = useRecords();
  const { showToast } = useToast();
  const { status, saveDrafts, resetStatus } = useSaveStatus();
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
    if (!(await saveDrafts(buildRemovalDrafts(records, portfolioId, ticker, disposal)))) return;
    onClose();
    showToast(t('remove.done', { ticker }));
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
        <DividedList>
          {options.map((option, index) => (
            <ListRow
              key={index}
              isFlush
              role="radio"
              title={option.label}
              subtitle={option.hint}
              isChecked={index === selectedIndex}
              isDestructive={option.isDestructive}
              trailing={<CheckMark isRound isChecked={index === selectedIndex} />}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </DividedList>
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
