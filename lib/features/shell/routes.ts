import type { Href } from 'expo-router';

import type { IsoDate, MonthId } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import type { LossPool, Side, TradeType } from '@/lib/domain/records';

export const SIGN_IN_PATH = '/sign-in';
export const RESET_PASSWORD_PATH = '/reset-password';
export const PORTFOLIO_PATH = '/';
export const TAX_PATH = '/tax';
export const PERFORMANCE_PATH = '/performance';
export const SETTINGS_PATH = '/settings';
export const IMPORT_PATH = '/import';
export const PORTFOLIOS_PATH = '/portfolios';
export const STARTING_POINT_PATH = '/starting-point';
export const FAILED_RECORDS_PATH = '/failed-records';

/** Initial values of the form for a new trade. */
export type TradeDefaults = {
  ticker?: string;
  portfolioId?: string;
  tradeType?: TradeType;
  side?: Side;
  quantity?: number;
  unitPrice?: Centavos;
  fees?: Centavos;
  date?: IsoDate;
  exercisedTicker?: string;
  brokerId?: string;
};

export function getNewTradeHref(defaults: TradeDefaults = {}): Href {
  return { pathname: '/trade-form', params: defaults };
}

export function getEditTradeHref(id: string): Href {
  return { pathname: '/trade-form', params: { id } };
}

/** Without `portfolioId`, the screen shows the position over all portfolios. */
export function getPositionHref(ticker: string, portfolioId?: string): Href {
  return { pathname: '/position/[ticker]', params: { ticker, portfolioId } };
}

export function getSimulatorHref(ticker: string, portfolioId?: string): Href {
  return { pathname: '/simulator/[ticker]', params: { ticker, portfolioId } };
}

export function getCorporateActionHref(params: { ticker: string } | { id: string }): Href {
  return { pathname: '/corporate-action', params };
}

export function getIncomeHref(params: { ticker: string } | { id: string }): Href {
  return { pathname: '/income', params };
}

export function getTaxMonthPath(monthId: MonthId): string {
  return `/tax-month/${monthId}`;
}

/** Without `pool`, the screen lists the closed trades of every pool. */
export function getClosedTradesHref(monthId: MonthId, pool?: LossPool): Href {
  return { pathname: '/tax-month-trades/[id]', params: { id: monthId, pool } };
}

export function getDarfPath(monthId: MonthId): string {
  return `/darf/${monthId}`;
}

export function getAnnualReportPath(year: number): string {
  return `/annual-report/${year}`;
}
