import type { NoteFixture } from './notePdf/buildNotePdf';
import type { MovementRowInput, TradeRowInput } from './sheets/buildSheets';

export const PURCHASE_NOTE: NoteFixture = {
  noteNumber: '1001',
  tradeDate: '2026-11-03',
  lines: [
    { side: 'buy', security: 'PETROBRAS  PN N2', quantity: 1000, unitPrice: 2700 },
    { side: 'buy', security: 'VALE  ON NM', quantity: 100, unitPrice: 6120 },
  ],
  fees: { 'Taxa de liquidação': 828, Emolumentos: 165 },
};

export const SALE_NOTE: NoteFixture = {
  noteNumber: '1002',
  tradeDate: '2026-12-10',
  lines: [{ side: 'sell', security: 'PETROBRAS  PN N2', quantity: 800, unitPrice: 3000 }],
  withheldTax: 120,
};

/** Its name is not in the instrument table. */
export const UNKNOWN_NAME_NOTE: NoteFixture = {
  noteNumber: '1003',
  tradeDate: '2026-12-11',
  lines: [{ side: 'buy', security: 'FII PATIO AZUL  CI', quantity: 30, unitPrice: 9850 }],
};

export const AMBIGUOUS_NAME_NOTE: NoteFixture = {
  noteNumber: '1004',
  tradeDate: '2025-12-11',
  lines: [{ side: 'buy', security: 'ALPHABET  DRN', quantity: 20, unitPrice: 8810 }],
};

export const SETTLEMENT_ONLY_NOTE: NoteFixture = {
  layout: 'xpFutures',
  noteNumber: '1005',
  tradeDate: '2026-12-14',
  lines: [
    {
      side: 'buy',
      security: 'WIN G27',
      market: 'AJUPOS',
      quantity: 2,
      unitPrice: 12_500_000,
      amount: 4000,
      expiryDate: '2027-02-17',
    },
  ],
  fees: { 'Taxa registro BM&F': 45 },
};

export const THREE_TRADE_ROWS: TradeRowInput[] = [
  { date: '2026-10-05', ticker: 'WEGE3', quantity: 200, unitPrice: 40 },
  { date: '2026-10-06', ticker: 'ITSA4', quantity: 500, unitPrice: 10 },
  { date: '2026-10-20', ticker: 'WEGE3', side: 'sell', quantity: 50, unitPrice: 44 },
];

const ITSA4 = 'ITSA4 - ITAUSA S/A';
const WEGE3 = 'WEGE3 - WEG S/A';

/** They follow from the holdings of `THREE_TRADE_ROWS`. */
export const MOVEMENT_ROWS = {
  settlement: {
    date: '2026-10-07',
    movement: 'Transferência - Liquidação',
    product: WEGE3,
    quantity: 200,
    unitPrice: 40,
    amount: 8000,
  },
  dividend: { date: '2026-11-05', product: ITSA4, quantity: 500, unitPrice: 0.2, amount: 100 },
  split: { date: '2026-11-10', movement: 'Desdobro', product: WEGE3, quantity: 150 },
  bonus: { date: '2026-12-01', movement: 'Bonificação em Ativos', product: ITSA4, quantity: 50 },
  merger: {
    date: '2026-12-15',
    movement: 'Incorporação',
    product: 'ALOS3 - ALLOS S/A',
    quantity: 60,
  },
} satisfies Record<string, MovementRowInput>;
