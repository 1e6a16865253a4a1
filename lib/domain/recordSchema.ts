import * as v from 'valibot';

import * as field from './recordFields';
import {
  MAX_NOTE_NUMBER_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_PORTFOLIO_NAME_LENGTH,
  MAX_SEQUENCE,
  MAX_TRADING_NAME_COUNT,
} from './recordLimits';
import {
  ACTION_TYPES,
  ASSET_CLASSES,
  INCOME_TYPES,
  SIDES,
  TAXPAYER_ID,
  TRADE_SOURCES,
  TRADE_TYPES,
  type RecordOfType,
  type RecordType,
  type SyncRecord,
} from './records';

const REVENUE_CODE_PATTERN = /^\d{4}$/;
const CPF_PATTERN = /^\d{11}$/;
const CNPJ_PATTERN = /^[0-9A-Z]{12}\d{2}$/;

function createRecordSchema<Type extends RecordType, Entries extends v.ObjectEntries>(
  recordType: Type,
  id: v.GenericSchema<string>,
  entries: Entries,
) {
  return v.object({
    recordType: v.literal(recordType),
    id,
    updatedAt: field.timestamp,
    deleted: v.boolean(),
    ...entries,
  });
}

const RECORD_SCHEMAS: { [Type in RecordType]: v.GenericSchema<unknown, RecordOfType<Type>> } = {
  portfolio: createRecordSchema('portfolio', field.uuid, {
    name: field.createTextSchema(1, MAX_PORTFOLIO_NAME_LENGTH),
    isDefault: v.boolean(),
    createdAt: field.timestamp,
  }),
  watch: createRecordSchema('watch', field.uuid, {
    portfolioId: field.uuid,
    ticker: field.ticker,
    lastPrice: v.nullable(field.amount),
    lastPriceAt: v.nullable(field.timestamp),
  }),
  note: createRecordSchema('note', field.uuid, {
    brokerId: field.brokerId,
    brokerName: field.name,
    noteNumber: v.nullable(field.createTextSchema(0, MAX_NOTE_NUMBER_LENGTH)),
    tradeDate: field.date,
    settlementDate: v.nullable(field.date),
    fees: field.amount,
    withheldTax: field.amount,
    dayTradeWithheldTax: field.amount,
    importId: field.uuid,
    importedAt: field.timestamp,
  }),
  trade: createRecordSchema('trade', field.uuid, {
    portfolioId: field.uuid,
    source: v.picklist(TRADE_SOURCES),
    noteId: v.nullable(field.uuid),
    importId: v.nullable(field.uuid),
    replacedByNoteId: v.nullable(field.uuid),
    brokerId: v.nullable(field.brokerId),
    date: field.date,
    sequence: field.createIntegerSchema(0, MAX_SEQUENCE),
    ticker: field.ticker,
    tradeType: v.picklist(TRADE_TYPES),
    side: v.picklist(SIDES),
    quantity: field.quantity,
    unitPrice: field.amount,
    amount: field.amount,
    fees: field.amount,
    expiryDate: v.nullable(field.date),
    exercisedTicker: v.nullable(field.ticker),
    isMarkedDayTrade: v.boolean(),
  }),
  taxMonth: createRecordSchema('taxMonth', field.monthId, {
    withheldTax: v.nullable(field.amount),
    dayTradeWithheldTax: v.nullable(field.amount),
  }),
  payment: createRecordSchema('payment', field.uuid, {
    taxMonthId: field.monthId,
    paidAt: field.date,
    principal: field.amount,
    fine: field.amount,
    interest: field.amount,
  }),
  darf: createRecordSchema('darf', field.uuid, {
    taxMonthId: field.monthId,
    code: field.createPatternSchema(REVENUE_CODE_PATTERN),
    period: field.date,
    dueDate: field.date,
    principal: field.amount,
    fine: field.amount,
    interest: field.amount,
    total: field.amount,
    createdAt: field.timestamp,
  }),
  taxpayer: createRecordSchema('taxpayer', v.pipe(v.string(), v.value(TAXPAYER_ID)), {
    name: v.nullable(field.name),
    cpf: v.nullable(field.createPatternSchema(CPF_PATTERN)),
    phone: v.nullable(field.createTextSchema(0, MAX_PHONE_LENGTH)),
    countsDayTradeSales: v.boolean(),
    openingLosses: v.object({
      swing: field.amount,
      dayTrade: field.amount,
      realEstateFund: field.amount,
    }),
  }),
  instrument: createRecordSchema('instrument', field.ticker, {
    assetClass: v.picklist(ASSET_CLASSES),
    tradingNames: v.pipe(v.array(field.name), v.maxLength(MAX_TRADING_NAME_COUNT)),
    companyName: v.nullable(field.name),
    cnpj: v.nullable(field.createPatternSchema(CNPJ_PATTERN)),
  }),
  corporateAction: createRecordSchema('corporateAction', field.uuid, {
    date: field.date,
    ticker: field.ticker,
    actionType: v.picklist(ACTION_TYPES),
    ratioFrom: v.nullable(field.ratioTerm),
    ratioTo: v.nullable(field.ratioTerm),
    targetTicker: v.nullable(field.ticker),
    unitAmount: v.nullable(field.decimal),
    costPercent: v.nullable(field.decimal),
    amount: v.nullable(field.amount),
    importId: v.nullable(field.uuid),
  }),
  income: createRecordSchema('income', field.uuid, {
    date: field.date,
    ticker: field.ticker,
    incomeType: v.picklist(INCOME_TYPES),
    amount: field.amount,
    brokerId: v.nullable(field.brokerId),
    importId: v.nullable(field.uuid),
  }),
};

const recordTypeSchema = v.object({
  recordType: v.picklist(Object.keys(RECORD_SCHEMAS) as RecordType[]),
});

/** The message leaves out the field's value, which is the user's data. */
export class InvalidRecordError extends Error {
  override readonly name = 'InvalidRecordError';
  readonly recordType: RecordType | undefined;
  /** A dot path, such as `openingLosses.swing`. */
  readonly field: string;

  constructor(recordType: RecordType | undefined, fieldPath: string) {
    super(`Invalid field "${fieldPath}" in a record of type "${recordType ?? 'unknown'}"`);
    this.recordType = recordType;
    this.field = fieldPath;
  }
}

/** Returns a copy of `input` without unknown properties, or throws `InvalidRecordError`. */
export function parseRecord(input: unknown): SyncRecord {
  if (!v.is(recordTypeSchema, input)) throw new InvalidRecordError(undefined, 'recordType');

  const result = v.safeParse(RECORD_SCHEMAS[input.recordType], input);
  if (result.success) return result.output;
  throw new InvalidRecordError(input.recordType, v.getDotPath(result.issues[0]) ?? 'recordType');
}
