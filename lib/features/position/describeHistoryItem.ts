import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';

import type { IconName } from '@/lib/components/Icon';
import type { LedgerEntry, TradeEntry } from '@/lib/domain/ledger/types';
import type { Centavos } from '@/lib/domain/money';
import type { CorporateAction, Trade } from '@/lib/domain/records';
import { getNetAmount } from '@/lib/domain/trades/tradeDrafts';
import { ACTION_ICONS } from '@/lib/features/events/actionIcons';
import {
  getCorporateActionHref,
  getEditTradeHref,
  getIncomeHref,
} from '@/lib/features/shell/routes';
import { formatDecimal, formatQuantity } from '@/lib/i18n/formatNumber';

import type { HistoryItem } from './historyItems';

type Translate = TFunction<['position', 'common']>;
type FormatTerms = (trade: Trade) => string;

export interface HistoryDescription {
  icon: IconName;
  /** Joined with a middle dot, as are `details`, which follow the date. */
  titleParts: string[];
  details: string[];
  /** Shown when the item has no result. */
  amount?: Centavos;
  flag?: 'refused' | 'scheduled';
  /** The form that edits the item. */
  href?: Href;
}

export function describeHistoryItem(
  item: HistoryItem,
  t: Translate,
  formatTerms: FormatTerms,
): HistoryDescription {
  if (!('recordType' in item)) return describeEntry(item, t, formatTerms);
  if (item.recordType === 'corporateAction') {
    return { ...describeAction(item, item.ticker, t), flag: 'scheduled' };
  }
  return {
    icon: 'dollar-sign',
    titleParts: [t(`common:incomeTypes.${item.incomeType}`)],
    details: [],
    amount: item.amount,
    href: getIncomeHref({ id: item.id }),
  };
}

function describeEntry(
  entry: LedgerEntry,
  t: Translate,
  formatTerms: FormatTerms,
): HistoryDescription {
  switch (entry.entryType) {
    case 'trade':
      return describeTrade(entry, t, formatTerms);
    case 'corporateAction': {
      const description = describeAction(entry.action, entry.ticker, t);
      if (entry.refusal !== null) return { ...description, flag: 'refused' };
      if (entry.quantity === 0) return description;
      const quantity = t('history.quantity', { quantity: formatQuantity(entry.quantity) });
      return { ...description, details: [...description.details, quantity] };
    }
    case 'exercise':
      return {
        icon: 'check-circle',
        titleParts: [t('common:tradeTypes.exercise'), formatQuantity(entry.closedQuantity)],
        details: [entry.trade.ticker],
        href: getEditTradeHref(entry.trade.id),
      };
    case 'expiry':
      return {
        icon: 'clock',
        titleParts: [t('history.expiry')],
        details: [t('history.quantity', { quantity: formatQuantity(entry.closedQuantity) })],
      };
  }
}

function describeTrade(
  entry: TradeEntry,
  t: Translate,
  formatTerms: FormatTerms,
): HistoryDescription {
  const { id, side } = entry.trade;
  return {
    icon: side === 'buy' ? 'arrow-down-left' : 'arrow-up-right',
    titleParts: [t(`common:sides.${side}`), formatTerms(entry.trade)],
    details:
      entry.dayTradeQuantity > 0 ? [t('common:kinds.dayTrade')] : listTradeType(entry.trade, t),
    amount: getNetAmount(entry.trade),
    href: getEditTradeHref(id),
  };
}

function listTradeType({ tradeType, exercisedTicker }: Trade, t: Translate): string[] {
  if (tradeType === 'regular') return [];
  const label = t(`common:tradeTypes.${tradeType}`);
  return [exercisedTicker === null ? label : `${label} ${exercisedTicker}`];
}

/** `ticker` is the position on screen: the action's own ticker or its target. */
function describeAction(action: CorporateAction, ticker: string, t: Translate): HistoryDescription {
  const { id, actionType, ratioFrom, ratioTo, targetTicker, unitAmount } = action;
  const ratio = { from: formatQuantity(ratioFrom ?? 0), to: formatQuantity(ratioTo ?? 0) };
  const description = { icon: ACTION_ICONS[actionType], href: getCorporateActionHref({ id }) };
  const label = t(`common:actionTypes.${actionType}`);

  switch (actionType) {
    case 'split': {
      const isReverse = (ratioTo ?? 0) < (ratioFrom ?? 0);
      const splitLabel = t(isReverse ? 'history.reverseSplit' : 'history.split');
      return { ...description, titleParts: [splitLabel, t('history.ratio', ratio)], details: [] };
    }
    case 'bonus':
      return { ...description, titleParts: [label, t('history.bonusRatio', ratio)], details: [] };
    case 'conversion':
    case 'spinOff': {
      const name = actionType === 'conversion' ? t('history.conversion') : label;
      const counterpart =
        ticker === action.ticker
          ? t('history.toTicker', { ticker: targetTicker })
          : t('history.fromTicker', { ticker: action.ticker });
      return { ...description, titleParts: [`${name} ${counterpart}`], details: [] };
    }
    case 'capitalReturn': {
      const perUnit = t('history.unitAmount', { amount: formatDecimal(unitAmount ?? '0') });
      return { ...description, titleParts: [label, perUnit], details: [] };
    }
    case 'fractionSale':
      return { ...description, titleParts: [label], details: [] };
  }
}
