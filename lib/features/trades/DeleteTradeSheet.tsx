import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import { useFormat } from '@/lib/components/useFormat';
import { getYear } from '@/lib/domain/dates';
import type { Trade } from '@/lib/domain/records';
import { applyDrafts } from '@/lib/domain/recordSet';
import { findPaidMonthChanges } from '@/lib/domain/simulation/hypothesis';
import { buildTradeDeletionDrafts } from '@/lib/domain/trades/tradeDeletion';
import { useCalculation } from '@/lib/records/useCalculation';
import { useToday } from '@/lib/records/useToday';

import { PaidMonthBanner } from './PaidMonthBanner';
import type { TradeDeletion } from './useTradeDeletion';

function DeletionConsequences({ trade }: { trade: Trade }): ReactElement | null {
  const calculation = useCalculation();
  const { records } = calculation;
  const recordsAfter = applyDrafts(records, buildTradeDeletionDrafts(records, trade));
  return <PaidMonthBanner changes={findPaidMonthChanges(calculation, recordsAfter, trade.date)} />;
}

interface DeleteTradeSheetProps {
  deletion: TradeDeletion;
  /** Runs once the sheet has left the screen after a deletion. */
  onDeleted?: () => void;
}

export function DeleteTradeSheet({ deletion, onDeleted }: DeleteTradeSheetProps): ReactElement {
  const { t } = useTranslation(['trades', 'common']);
  const { formatMonthName, formatMonthYear } = useFormat();
  const today = useToday();
  const { trade, status } = deletion;

  function getTitle({ tradeType, side, quantity, ticker }: Trade): string {
    const titleKey = tradeType === 'openingBalance' ? tradeType : side;
    return t(`delete.titles.${titleKey}`, { quantity, ticker });
  }

  function getMessage({ date }: Trade): string {
    const formatMonth = getYear(date) === getYear(today) ? formatMonthName : formatMonthYear;
    return t('delete.message', { month: formatMonth(date) });
  }

  return (
    <ConfirmSheet
      isOpen={deletion.isConfirming}
      title={trade ? getTitle(trade) : ''}
      message={trade ? getMessage(trade) : undefined}
      confirmLabel={t('common:actions.delete')}
      isLoading={status === 'saving'}
      onConfirm={() => void deletion.confirmDeletion()}
      onClose={deletion.cancelDeletion}
      onClosed={status === 'saved' ? onDeleted : undefined}
    >
      {trade && <DeletionConsequences trade={trade} />}
      {status === 'failed' && (
        <Banner
          tone="loss"
          title={t('delete.failed')}
          message={t('common:states.saveErrorMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
