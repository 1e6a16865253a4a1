import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/lib/components/OverlayProvider';
import type { Trade } from '@/lib/domain/records';
import { buildTradeDeletionDrafts } from '@/lib/domain/trades/tradeDeletion';
import { useRecords } from '@/lib/records/useRecords';
import { useSaveStatus, type SaveStatus } from '@/lib/records/useSaveStatus';

export interface TradeDeletion {
  /** The trade to confirm. It stays set after its deletion. */
  trade: Trade | null;
  isConfirming: boolean;
  status: SaveStatus;
  requestDeletion: (trade: Trade) => void;
  cancelDeletion: () => void;
  confirmDeletion: () => Promise<void>;
}

export function useTradeDeletion(): TradeDeletion {
  const { t } = useTranslation('trades');
  const records = useRecords();
  const { showToast } = useToast();
  const { status, saveDrafts } = useSaveStatus();
  const [trade, setTrade] = useState<Trade | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasConfirmed, setHasConfirmed] = useState(false);

  const requestDeletion = useCallback((requestedTrade: Trade) => {
    setTrade(requestedTrade);
    setIsConfirming(true);
    setHasConfirmed(false);
  }, []);

  function cancelDeletion(): void {
    if (status === 'saving') return;
    setTrade(null);
    setIsConfirming(false);
  }

  async function confirmDeletion(): Promise<void> {
    if (trade === null) return;
    setHasConfirmed(true);
    if (!(await saveDrafts(buildTradeDeletionDrafts(records, trade)))) return;
    setIsConfirming(false);
    showToast(t('delete.done'), 'neutral');
  }

  return {
    trade,
    isConfirming,
    status: hasConfirmed ? status : 'idle',
    requestDeletion,
    cancelDeletion,
    confirmDeletion,
  };
}
