import type { HeaderLayout } from './layOutHeader';
import type { SpotLayoutName } from './types';

export const WITHHELD_TAX_ROW = 'I.R.R.F. s/ operações,';

export interface FeeBlock {
  title: string;
  labels: string[];
  totalLabel: string | null;
}

export interface SpotLayout extends HeaderLayout {
  venue: string;
  spotMarket: string;
  /** Left edges, except `quantity`, `price` and `amount`, which are right edges. */
  columns: Record<
    'venue' | 'side' | 'market' | 'term' | 'security' | 'flags' | 'quantity' | 'price' | 'amount',
    number
  >;
  rowPitch: number;
  rowsPerPage: number;
  /** With more rows than this on the last page, the summary takes a page of its own. */
  maxRowsAboveSummary: number;
  repeatsHeader: boolean;
  feeBlocks: [FeeBlock, ...FeeBlock[]];
  netAmountLabel: string;
  signStyle: 'mark' | 'minus' | 'both';
  withheldTaxBasePrefix: string;
  /** Null when the layout prints only `IRRF Sobre Day Trade` and its amount. */
  dayTradeTaxLabel: string | null;
  priceDigitCount?: number;
  joinsVenueAndSide?: boolean;
  printsSpecificationFirst?: boolean;
  printsLineSubtotals?: boolean;
  overprintsBoldText?: boolean;
}

const CLEARING_FEES = ['Taxa de liquidação', 'Taxa de Registro'];
const EXCHANGE_FEES = ['Taxa de termo/opções', 'Taxa A.N.A.', 'Emolumentos'];

function createFeeBlocks(brokerFees: string[], totalLabels: (string | null)[]) {
  const [clearingTotal = null, exchangeTotal = null, brokerTotal = null] = totalLabels;
  return [
    { title: 'Clearing', labels: CLEARING_FEES, totalLabel: clearingTotal },
    { title: 'Bolsa', labels: EXCHANGE_FEES, totalLabel: exchangeTotal },
    { title: 'Corretagem / Despesas', labels: brokerFees, totalLabel: brokerTotal },
  ] satisfies SpotLayout['feeBlocks'];
}

const SINACOR_TOTALS = ['Total CBLC', 'Total Bovespa / Soma', 'Total corretagem / Despesas'];
const CLASSIC_FEES = ['Clearing', 'Execução', 'Execução casa', 'ISS ( SÃO PAULO )'];

const XP: SpotLayout = {
  broker: { name: 'XP INVESTIMENTOS CCTVM S/A', cnpj: '02.332.886/0001-04' },
  noteNumberLabel: 'Nr. nota',
  headerStyle: 'boxed',
  venue: '1-BOVESPA',
  spotMarket: 'VISTA',
  columns: {
    venue: 44,
    side: 100,
    market: 112,
    term: 178,
    security: 200,
    flags: 320,
    quantity: 388,
    price: 444,
    amount: 541,
  },
  rowPitch: 10.4,
  rowsPerPage: 18,
  maxRowsAboveSummary: 18,
  repeatsHeader: true,
  feeBlocks: createFeeBlocks(
    ['Taxa Operacional', 'Execução', 'Taxa de Custódia', 'Impostos', WITHHELD_TAX_ROW, 'Outros'],
    ['Total CBLC', 'Total Bovespa / Soma', 'Total Custos / Despesas'],
  ),
  netAmountLabel: 'Líquido para',
  signStyle: 'mark',
  withheldTaxBasePrefix: 'base R$',
  dayTradeTaxLabel: 'IRRF Day Trade:',
};

const CLASSIC: SpotLayout = {
  ...XP,
  broker: { name: 'CLEAR CORRETORA - GRUPO XP', cnpj: '02.332.886/0011-78' },
  noteNumberLabel: 'Nr.Nota',
  columns: {
    venue: 48,
    side: 95,
    market: 105,
    term: 187,
    security: 207,
    flags: 345,
    quantity: 422,
    price: 491,
    amount: 565,
  },
  feeBlocks: createFeeBlocks([...CLASSIC_FEES, WITHHELD_TAX_ROW, 'Outros'], SINACOR_TOTALS),
};

const INTER: SpotLayout = {
  ...XP,
  broker: { name: 'INTER DTVM LTDA.', cnpj: '18.945.670/0001-46' },
  venue: 'Bovespa',
  spotMarket: 'VIS',
  columns: {
    venue: 37,
    side: 99,
    market: 114,
    term: 178,
    security: 218,
    flags: 354,
    quantity: 432,
    price: 482,
    amount: 551,
  },
  rowPitch: 14,
  rowsPerPage: 36,
  maxRowsAboveSummary: 11,
  repeatsHeader: false,
  feeBlocks: createFeeBlocks(
    ['Clearing', 'Execução', 'Execução casa', 'Impostos', WITHHELD_TAX_ROW, 'Outras'],
    ['Total', 'Total', 'Total'],
  ),
  withheldTaxBasePrefix: '',
  printsSpecificationFirst: true,
};

export const SPOT_LAYOUTS: Record<SpotLayoutName, SpotLayout> = {
  xp: XP,
  classic: CLASSIC,
  inter: INTER,
  btg: {
    ...CLASSIC,
    broker: { name: 'BTG Pactual CTVM S.A.', cnpj: '43.815.158/0001-22' },
    feeBlocks: createFeeBlocks(
      ['Clearing', 'Execução', 'ISS* (SÃO PAULO - SP)', WITHHELD_TAX_ROW, 'Outras Bovespa'],
      SINACOR_TOTALS,
    ),
  },
  bb: {
    ...CLASSIC,
    broker: { name: 'BB BANCO DE INVESTIMENTO S.A.', cnpj: '24.933.830/0001-30' },
    feeBlocks: createFeeBlocks(['Corretagem', WITHHELD_TAX_ROW, 'Outras'], SINACOR_TOTALS),
    dayTradeTaxLabel: 'I.R.R.F Day-Trade:',
  },
  listed: {
    ...CLASSIC,
    venue: 'B3 RV LISTADO',
    joinsVenueAndSide: true,
    priceDigitCount: 6,
    feeBlocks: [
      { title: 'Clearing', labels: ['Taxa de liquidação/CCP'], totalLabel: 'Total' },
      { title: 'Bolsa', labels: EXCHANGE_FEES, totalLabel: 'Total' },
      { title: 'Depositária', labels: ['Taxa de Transferência de Ativos'], totalLabel: null },
      { title: 'Despesas', labels: [...CLASSIC_FEES, WITHHELD_TAX_ROW], totalLabel: 'Total' },
    ],
  },
  interWeb: {
    ...INTER,
    noteNumberLabel: 'Nº Nota',
    headerStyle: 'inline',
    venue: '1-Bovespa',
    rowPitch: 20,
    rowsPerPage: 24,
    maxRowsAboveSummary: 8,
    feeBlocks: createFeeBlocks(
      ['Corretagem', 'ISS', WITHHELD_TAX_ROW, 'Outras'],
      ['Total(1+2+3) A', 'Total Bolsa B'],
    ),
    netAmountLabel: 'Liquido (A+B) para',
    signStyle: 'both',
    withheldTaxBasePrefix: 'base ',
    dayTradeTaxLabel: null,
    printsSpecificationFirst: false,
    printsLineSubtotals: true,
  },
  nubank: {
    ...XP,
    broker: { name: 'Nu Investimentos S.A.', cnpj: '62.169.875/0001-79' },
    noteNumberLabel: 'Número da nota',
    headerStyle: 'stacked',
    venue: 'BOVESPA',
    columns: {
      venue: 14,
      side: 83,
      market: 107,
      term: 166,
      security: 186,
      flags: 289,
      quantity: 436,
      price: 498,
      amount: 559,
    },
    rowPitch: 17.7,
    rowsPerPage: 28,
    maxRowsAboveSummary: 9,
    feeBlocks: createFeeBlocks(
      ['Corretagem', 'ISS (SÃO PAULO)', WITHHELD_TAX_ROW, 'Outras'],
      ['Total Clearing (CBLC)', 'Total Bolsa', 'Total Corretagem/Despesas'],
    ),
    signStyle: 'minus',
    withheldTaxBasePrefix: 'Base ',
    overprintsBoldText: true,
  },
};
