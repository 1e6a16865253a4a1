import { createGroupLookup } from './labels';
import type { MovementKind, SkipReason } from './types';

export const findDirection = createGroupLookup({
  credit: ['Credito', 'Entrada'],
  debit: ['Debito', 'Saída'],
});

export const findMovementKind = createGroupLookup<MovementKind>({
  dividend: ['Dividendo'],
  interestOnEquity: ['Juros Sobre Capital Próprio'],
  yield: ['Rendimento'],
  split: ['Desdobro', 'Desdobramento'],
  reverseSplit: ['Grupamento'],
  bonus: ['Bonificação em Ativos'],
  fractionAuction: ['Leilão de Fração'],
  capitalReturn: ['Amortização', 'Restituição de Capital'],
  positionUpdate: ['Atualização'],
  merger: ['Incorporação'],
  spinOff: ['Cisão'],
  subscriptionExercise: ['Direitos de Subscrição - Exercido'],
});

export const findSkipReason = createGroupLookup<SkipReason>({
  settlement: ['Transferência - Liquidação', 'Compra', 'Venda', 'COMPRA / VENDA'],
  custodyTransfer: ['Transferência'],
  transferredIncome: [
    'Dividendo - Transferido',
    'Juros Sobre Capital Próprio - Transferido',
    'Rendimento - Transferido',
  ],
  fractionDebit: ['Fração em Ativos'],
  subscriptionStep: [
    'Direito de Subscrição',
    'Direitos de Subscrição - Não Exercido',
    'Direito Sobras de Subscrição',
    'Direito Sobras de Subscrição - Não Exercido',
    'Solicitação de Subscrição',
    'Recibo de Subscrição',
    'Cessão de Direitos',
    'Cessão de Direitos - Solicitada',
  ],
  lending: ['Empréstimo', 'Reembolso'],
  redemption: ['Resgate', 'VENCIMENTO', 'RESGATE ANTECIPADO/'],
  fixedIncome: ['APLICAÇÃO', 'Juros', 'PAGAMENTO DE JUROS'],
  forward: ['Liquidação Termo'],
  fee: ['Cobrança de Taxa Semestral'],
});

const FUTURE_PRODUCT = /^futuro\b/i;
const FIXED_INCOME_PRODUCT = /^(tesouro|cdb|rdb|lc[aid]?|lf|lig|cr[ai]|deb|coe)\b/i;

/** Futures and fixed income are skipped whatever their kind of movement. */
export function findProductSkipReason(product: string): SkipReason | undefined {
  if (FUTURE_PRODUCT.test(product)) {
    return 'futureSettlement';
  }
  return FIXED_INCOME_PRODUCT.test(product) ? 'fixedIncome' : undefined;
}
