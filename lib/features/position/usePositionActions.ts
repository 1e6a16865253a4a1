import type { Href } from 'expo-router';

import type { IconName } from '@/lib/components/Icon';
import { isDerivativeClass } from '@/lib/domain/instruments/assetClass';
import { getExerciseSide } from '@/lib/domain/instruments/exercise';
import { findUnderlyingTicker, type ExpiringSeries } from '@/lib/domain/position/expiringSeries';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import {
  getCorporateActionHref,
  getIncomeHref,
  getNewTradeHref,
  getSimulatorHref,
} from '@/lib/features/shell/routes';
import { useCalculation } from '@/lib/records/useCalculation';

export interface PositionAction {
  /** The key of its texts in the `position` namespace. */
  name: 'simulateSale' | 'recordExercise' | 'subscribe' | 'addEvent' | 'addIncome';
  icon: IconName;
  href: Href;
}

/** Returns the actions that apply to the position's asset class, quantity and expiry. */
export function usePositionActions(
  detail: PositionDetail,
  series: ExpiringSeries | null,
): PositionAction[] {
  const { ledger, today } = useCalculation();
  const { ticker, assetClass, quantity, expiryDate } = detail.position;
  const portfolioId = detail.portfolioId ?? undefined;
  const isDerivative = isDerivativeClass(assetClass);
  const isRight = assetClass === 'subscriptionRight';
  const isPastExpiry = expiryDate !== null && expiryDate < today;
  const actions: PositionAction[] = [];

  if (quantity > 0 && !isPastExpiry) {
    const href = getSimulatorHref(ticker, portfolioId);
    actions.push({ name: 'simulateSale', icon: 'sliders', href });
  }
  if (series !== null) {
    const href = getNewTradeHref({
      tradeType: 'exercise',
      ticker: findUnderlyingTicker(ledger.positions, ticker) ?? undefined,
      exercisedTicker: ticker,
      portfolioId,
      side: getExerciseSide(series),
      quantity: Math.abs(series.quantity),
      date: series.isExpired ? (series.expiryDate ?? undefined) : undefined,
    });
    actions.push({ name: isRight ? 'subscribe' : 'recordExercise', icon: 'check-circle', href });
  }
  if (!isDerivative && detail.status !== 'untraded') {
    actions.push({
      name: 'addEvent',
      icon: 'git-branch',
      href: getCorporateActionHref({ ticker }),
    });
  }
  if (!isDerivative && !isRight) {
    actions.push({ name: 'addIncome', icon: 'dollar-sign', href: getIncomeHref({ ticker }) });
  }
  return actions;
}
