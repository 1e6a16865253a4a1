import { useMemo, type ReactElement } from 'react';

import { previewEdit } from '@/lib/domain/trades/previewEdit';
import { PaidMonthBanner } from '@/lib/features/trades/PaidMonthBanner';
import { useCalculation } from '@/lib/records/useCalculation';

import { PreviewPanel } from './PreviewPanel';
import {
  DayTradeNotice,
  ExerciseNotice,
  LateBalanceNotice,
  ShortPositionNotice,
} from './TradeNotices';
import type { TradeDrafts } from './useTradeForm';

export function TradeEffects({ drafts }: { drafts: TradeDrafts }): ReactElement {
  const calculation = useCalculation();
  const { trade, instrument } = drafts;
  const preview = useMemo(
    () => previewEdit(calculation, trade, instrument),
    [calculation, trade, instrument],
  );
  return (
    <>
      <PreviewPanel preview={preview} />
      <DayTradeNotice trade={trade} preview={preview} />
      <ShortPositionNotice trade={trade} preview={preview} />
      <ExerciseNotice trade={trade} preview={preview} />
      <LateBalanceNotice trade={trade} />
      <PaidMonthBanner changes={preview.paidMonthChanges} />
    </>
  );
}
