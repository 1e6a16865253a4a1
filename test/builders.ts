import { createRecordSet } from '@/lib/domain/recordSet';
import {
  DEFAULT_PORTFOLIO_ID,
  TAXPAYER_ID,
  type CorporateAction,
  type Darf,
  type Income,
  type Instrument,
  type Note,
  type Payment,
  type Portfolio,
  type RecordSet,
  type SyncRecord,
  type TaxMonthRecord,
  type Taxpayer,
  type Trade,
  type Watch,
} from '@/lib/domain/records';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';
const LIVE_RECORD = { updatedAt: TIMESTAMP, deleted: false };

let createdIdCount = 0;

/** Returns a valid UUID that sorts after every earlier one, so records keep their build order. */
export function createTestId(): string {
  createdIdCount += 1;
  return `10000000-0000-4000-8000-${String(createdIdCount).padStart(12, '0')}`;
}

/** A manual purchase of 100 PETR4 at R$ 10.00. `amount` defaults to `quantity * unitPrice`. */
export function buildTrade(overrides: Partial<Trade> = {}): Trade {
  const { quantity = 100, unitPrice = 10_00 } = overrides;
  return {
    recordType: 'trade',
    id: createTestId(),
    ...LIVE_RECORD,
    portfolioId: DEFAULT_PORTFOLIO_ID,
    source: 'manual',
    noteId: null,
    importId: null,
    replacedByNoteId: null,
    brokerId: null,
    date: '2026-01-05',
    sequence: 0,
    ticker: 'PETR4',
    tradeType: 'regular',
    side: 'buy',
    quantity,
    unitPrice,
    amount: quantity * unitPrice,
    fees: 0,
    expiryDate: null,
    exercisedTicker: null,
    isMarkedDayTrade: false,
    ...overrides,
  };
}

export function buildPurchase(
  date: string,
  quantity: number,
  unitPrice: number,
  overrides: Partial<Trade> = {},
): Trade {
  return buildTrade({ side: 'buy', date, quantity, unitPrice, ...overrides });
}

export function buildSale(
  date: string,
  quantity: number,
  unitPrice: number,
  overrides: Partial<Trade> = {},
): Trade {
  return buildTrade({ side: 'sell', date, quantity, unitPrice, ...overrides });
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    recordType: 'note',
    id: createTestId(),
    ...LIVE_RECORD,
    brokerId: 'xp',
    brokerName: 'XP',
    noteNumber: '1001',
    tradeDate: '2026-01-05',
    settlementDate: null,
    fees: 0,
    withheldTax: 0,
    dayTradeWithheldTax: 0,
    importId: createTestId(),
    importedAt: TIMESTAMP,
    ...overrides,
  };
}

/** A line of `note`, with its broker, date and import. */
export function buildNoteTrade(note: Note, overrides: Partial<Trade> = {}): Trade {
  const { id: noteId, importId, brokerId, tradeDate: date } = note;
  return buildTrade({ source: 'pdf', noteId, importId, brokerId, date, ...overrides });
}

export function buildPortfolio(overrides: Partial<Portfolio> = {}): Portfolio {
  return {
    recordType: 'portfolio',
    id: createTestId(),
    ...LIVE_RECORD,
    name: 'Dividendos',
    isDefault: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildWatch(overrides: Partial<Watch> = {}): Watch {
  return {
    recordType: 'watch',
    id: createTestId(),
    ...LIVE_RECORD,
    portfolioId: DEFAULT_PORTFOLIO_ID,
    ticker: 'PETR4',
    lastPrice: null,
    lastPriceAt: null,
    ...overrides,
  };
}

export function buildTaxMonthRecord(overrides: Partial<TaxMonthRecord> = {}): TaxMonthRecord {
  return {
    recordType: 'taxMonth',
    id: '2026-01',
    ...LIVE_RECORD,
    withheldTax: null,
    dayTradeWithheldTax: null,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    recordType: 'payment',
    id: createTestId(),
    ...LIVE_RECORD,
    taxMonthId: '2026-01',
    paidAt: '2026-02-20',
    principal: 100_00,
    fine: 0,
    interest: 0,
    ...overrides,
  };
}

export function buildDarf(overrides: Partial<Darf> = {}): Darf {
  return {
    recordType: 'darf',
    id: createTestId(),
    ...LIVE_RECORD,
    taxMonthId: '2026-01',
    code: '6015',
    period: '2026-01-31',
    dueDate: '2026-02-27',
    principal: 100_00,
    fine: 0,
    interest: 0,
    total: 100_00,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildTaxpayer(overrides: Partial<Taxpayer> = {}): Taxpayer {
  return {
    recordType: 'taxpayer',
    id: TAXPAYER_ID,
    ...LIVE_RECORD,
    name: null,
    cpf: null,
    phone: null,
    countsDayTradeSales: false,
    openingLosses: { swing: 0, dayTrade: 0, realEstateFund: 0 },
    ...overrides,
  };
}

export function buildInstrument(overrides: Partial<Instrument> = {}): Instrument {
  return {
    recordType: 'instrument',
    id: 'ZZZZ11',
    ...LIVE_RECORD,
    assetClass: 'fii',
    tradingNames: [],
    companyName: null,
    cnpj: null,
    ...overrides,
  };
}

/** A split of PETR4 from 1 to 2. */
export function buildCorporateAction(overrides: Partial<CorporateAction> = {}): CorporateAction {
  return {
    recordType: 'corporateAction',
    id: createTestId(),
    ...LIVE_RECORD,
    date: '2026-02-02',
    ticker: 'PETR4',
    actionType: 'split',
    ratioFrom: 1,
    ratioTo: 2,
    targetTicker: null,
    unitAmount: null,
    costPercent: null,
    amount: null,
    importId: null,
    ...overrides,
  };
}

export function buildIncome(overrides: Partial<Income> = {}): Income {
  return {
    recordType: 'income',
    id: createTestId(),
    ...LIVE_RECORD,
    date: '2026-03-02',
    ticker: 'PETR4',
    incomeType: 'dividend',
    amount: 50_00,
    brokerId: null,
    importId: null,
    ...overrides,
  };
}

export function buildRecordSet(records: readonly SyncRecord[] = []): RecordSet {
  return createRecordSet(records);
}
