import type { SheetLayout } from './types';

export type Column =
  | 'date'
  | 'side'
  | 'category'
  | 'expiryDate'
  | 'institution'
  | 'security'
  | 'quantity'
  | 'unitPrice'
  | 'amount';

/**
 * Each layout's headers as B3 spells them. `category` is the market or the kind of movement, and
 * `side` is buy or sell, or credit or debit.
 */
export const HEADERS: Record<SheetLayout, Partial<Record<Column, string>>> = {
  trades: {
    date: 'Data do Negócio',
    side: 'Tipo de Movimentação',
    category: 'Mercado',
    expiryDate: 'Prazo/Vencimento',
    institution: 'Instituição',
    security: 'Código de Negociação',
    quantity: 'Quantidade',
    unitPrice: 'Preço',
    amount: 'Valor',
  },
  legacyTrades: {
    date: 'Data Negócio',
    side: 'C/V',
    category: 'Mercado',
    security: 'Código',
    quantity: 'Quantidade',
    unitPrice: 'Preço (R$)',
    amount: 'Valor Total (R$)',
  },
  movements: {
    side: 'Entrada/Saída',
    date: 'Data',
    category: 'Movimentação',
    security: 'Produto',
    institution: 'Instituição',
    quantity: 'Quantidade',
    unitPrice: 'Preço unitário',
    amount: 'Valor da Operação',
  },
};

/** An expiry can be derived from the ticker. */
export const OPTIONAL_COLUMNS: readonly Column[] = ['expiryDate'];

/** Headers that only B3's consolidated position report has. */
export const POSITION_REPORT_HEADERS = ['Preço de Fechamento', 'Valor Atualizado'];

/** InfoCEI names its broker in the cell below this label. */
export const LEGACY_INSTITUTION_LABEL = 'Código / Nome da Instituição Intermediadora';
