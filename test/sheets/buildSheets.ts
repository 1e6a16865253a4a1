import { writeSheet, type SheetCell, type SheetOptions } from './writeSheet';

const DEFAULT_INSTITUTION = 'XP INVESTIMENTOS CCTVM S/A';

const DEFAULT_TRADE = {
  date: '2025-03-10',
  side: 'buy' as 'buy' | 'sell',
  market: 'Mercado à Vista',
  institution: DEFAULT_INSTITUTION,
  ticker: 'PETR4',
  quantity: 100,
  unitPrice: 30,
};

const DEFAULT_MOVEMENT = {
  direction: 'Credito',
  date: '2025-03-10',
  movement: 'Dividendo',
  product: 'PETR4 - PETROLEO BRASILEIRO S/A',
  institution: DEFAULT_INSTITUTION,
  quantity: 100,
};

/** Prices and amounts are in reais. `amount` defaults to `quantity` times `unitPrice`. */
export type TradeRowInput = Partial<typeof DEFAULT_TRADE> & {
  expiryDate?: string;
  amount?: number;
};

export type MovementRowInput = Partial<typeof DEFAULT_MOVEMENT> & {
  unitPrice?: number;
  amount?: number;
};

function formatDate(isoDate: string) {
  return isoDate.split('-').reverse().join('/');
}

function completeTrade(input: TradeRowInput) {
  const row = { ...DEFAULT_TRADE, ...input };
  return { ...row, amount: row.amount ?? Number((row.quantity * row.unitPrice).toFixed(2)) };
}

/** Takes rows oldest first and lays them out newest first, as B3 does. */
export function buildTradesCells(rows: TradeRowInput[]): SheetCell[][] {
  const header = [
    'Data do Negócio',
    'Tipo de Movimentação',
    'Mercado',
    'Prazo/Vencimento',
    'Instituição',
    'Código de Negociação',
    'Quantidade',
    'Preço',
    'Valor',
  ];
  const dataRows = rows
    .map(completeTrade)
    .map((row) => [
      formatDate(row.date),
      row.side === 'buy' ? 'Compra' : 'Venda',
      row.market,
      row.expiryDate ? formatDate(row.expiryDate) : '-',
      row.institution,
      row.ticker,
      row.quantity,
      row.unitPrice,
      row.amount,
    ]);
  return [header, ...dataRows.reverse()];
}

/** Takes rows oldest first and lays them out newest first, as B3 does. */
export function buildMovementsCells(rows: MovementRowInput[]): SheetCell[][] {
  const header = [
    'Entrada/Saída',
    'Data',
    'Movimentação',
    'Produto',
    'Instituição',
    'Quantidade',
    'Preço unitário',
    'Valor da Operação',
  ];
  const dataRows = rows
    .map((input) => ({ ...DEFAULT_MOVEMENT, ...input }))
    .map((row) => [
      row.direction,
      formatDate(row.date),
      row.movement,
      row.product,
      row.institution,
      row.quantity,
      row.unitPrice ?? '-',
      row.amount ?? '-',
    ]);
  return [header, ...dataRows.reverse()];
}

/** InfoCEI holds one broker, which is taken from the first row. */
function buildLegacyTradesCells(rows: TradeRowInput[]): SheetCell[][] {
  const header = [
    'Data Negócio',
    null,
    'C/V',
    'Mercado',
    'Prazo',
    'Código',
    'Especificação do Ativo',
    'Quantidade',
    'Preço (R$)',
    'Valor Total (R$)',
  ];
  const dataRows = rows
    .map(completeTrade)
    .map((row) => [
      `   ${formatDate(row.date.slice('YY'.length))}`,
      null,
      row.side === 'buy' ? 'C     ' : 'V     ',
      `${row.market}     `,
      null,
      row.ticker,
      'COMPANHIA ON',
      row.quantity,
      row.unitPrice,
      row.amount,
    ]);
  return [
    ['Nome do Cliente'],
    ['CLIENTE DE TESTE'],
    ['Código / Nome da Instituição Intermediadora'],
    [`3 – ${rows[0]?.institution ?? DEFAULT_INSTITUTION}`],
    header,
    ...dataRows,
    [],
    ['Notas: (*) Preço por lote de mil ações'],
  ].map((row) => [null, ...row]);
}

export function buildTradesSheet(rows: TradeRowInput[], options: SheetOptions = {}) {
  return writeSheet(buildTradesCells(rows), options, 'Negociação');
}

export function buildMovementsSheet(rows: MovementRowInput[], options: SheetOptions = {}) {
  return writeSheet(buildMovementsCells(rows), options, 'Movimentação');
}

export function buildLegacyTradesSheet(rows: TradeRowInput[], options: SheetOptions = {}) {
  return writeSheet(buildLegacyTradesCells(rows), { format: 'xls', ...options }, 'Ana');
}
