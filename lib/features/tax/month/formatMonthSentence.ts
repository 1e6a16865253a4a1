import type { TFunction } from 'i18next';

import type { Centavos } from '@/lib/domain/money';
import { LOSS_POOLS, type LossPool } from '@/lib/domain/records';
import { getMonthOverview, type MonthOverview } from '@/lib/domain/tax/monthOverview';
import { MINIMUM_DARF_AMOUNT } from '@/lib/domain/tax/rules';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { formatPercent, formatMoney as formatPublicMoney } from '@/lib/i18n/formatNumber';

interface SentenceContext {
  t: TFunction<'tax'>;
  formatMoney: (amount: Centavos) => string;
}

function joinPoolNames(pools: readonly LossPool[], { t }: SentenceContext): string {
  const names = pools.map((pool) => t(`sentence.pools.${pool}`));
  if (names.length === 1) return names.join();
  return t('sentence.and', { first: names.slice(0, -1).join(', '), last: names.slice(-1).join() });
}

/** The gain clause follows the loss clause, so that "that gain" in the outcome refers to it. */
function listResultClauses(
  month: TaxMonth,
  overview: MonthOverview,
  context: SentenceContext,
): string[] {
  const { t, formatMoney } = context;
  const { gain, gainPools, loss, lossPools, compensated } = overview;
  const hasExemptGain = month.exemptGain > 0;
  const isSwingOnly = LOSS_POOLS.every(
    (pool) => pool === 'swing' || month[pool].taxableResult === 0,
  );
  const addPools = (clause: string, pools: readonly LossPool[]): string =>
    isSwingOnly ? clause : t('sentence.inPools', { clause, pools: joinPoolNames(pools, context) });

  const clauses: string[] = [];
  if (hasExemptGain) {
    clauses.push(t('sentence.exemptGain', { amount: formatMoney(month.exemptGain) }));
  }
  if (loss > 0) {
    clauses.push(addPools(t('sentence.loss', { amount: formatMoney(loss) }), lossPools));
  }
  if (gain > 0) {
    const key = hasExemptGain ? 'sentence.otherGain' : 'sentence.gain';
    clauses.push(addPools(t(key, { amount: formatMoney(gain) }), gainPools));
  }
  if (compensated > 0) {
    clauses.push(t('sentence.compensated', { amount: formatMoney(compensated) }));
  }
  if (clauses.length > 0) return clauses;
  return [t(month.hasActivity ? 'sentence.noResult' : 'sentence.noSales')];
}

function formatPayment(month: TaxMonth, overview: MonthOverview, context: SentenceContext): string {
  const { t, formatMoney } = context;
  const [lowest = '', highest] = overview.rates.map((rate) => formatPercent(rate));
  const rates = highest ? t('sentence.rateRange', { lowest, highest }) : lowest;
  const parts: string[] = [
    t(overview.compensated > 0 ? 'sentence.paysOnRest' : 'sentence.paysOnGain', { rates }),
  ];
  if (overview.withheld > 0) {
    const key = overview.isWithheldEstimated ? 'lessEstimatedWithheld' : 'lessWithheld';
    parts.push(t(`sentence.${key}`, { amount: formatMoney(overview.withheld) }));
  }
  if (month.carriedBelowMinIn > 0) {
    parts.push(t('sentence.plusCarried', { amount: formatMoney(month.carriedBelowMinIn) }));
  }
  return parts.join(', ');
}

function formatOutcome(month: TaxMonth, overview: MonthOverview, context: SentenceContext): string {
  const { t, formatMoney } = context;
  switch (overview.outcome) {
    case 'payable':
      return formatPayment(month, overview, context);
    case 'belowMinimum':
    case 'carriedOnly':
      return t(`sentence.${overview.outcome}`, {
        amount: formatMoney(month.totalTax),
        minimum: formatPublicMoney(MINIMUM_DARF_AMOUNT),
      });
    case 'coveredByWithheld':
      return t('sentence.coveredByWithheld', { amount: formatMoney(overview.tax) });
    case 'noTax':
      return t('sentence.noTax');
  }
}

/** Explains the month's tax in one sentence. Payments do not change it. */
export function formatMonthSentence(month: TaxMonth, context: SentenceContext): string {
  const overview = getMonthOverview(month);
  return context.t('sentence.frame', {
    clauses: listResultClauses(month, overview, context).join(', '),
    outcome: formatOutcome(month, overview, context),
  });
}
