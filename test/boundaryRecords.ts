import type { SyncRecord } from '@/lib/domain/records';

import * as builders from './builders';

export interface BoundaryCase {
  title: string;
  field: string;
  record: SyncRecord;
  isValid: boolean;
}

const { buildTrade, buildNote, buildPortfolio, buildTaxpayer, buildInstrument } = builders;
const { buildCorporateAction, buildDarf, buildPayment, buildTaxMonthRecord, buildWatch } = builders;

const repeatText = (length: number) => 'a'.repeat(length);
const repeatNames = (count: number) => Array.from({ length: count }, () => 'NAME');

/** Each row: a builder, one of its fields, values to accept and values to refuse. */
const BOUNDARIES: [() => SyncRecord, string, unknown[], unknown[]][] = [
  [buildTrade, 'id', [], ['', '1', '10000000-0000-4000-8000-00000000000A']],
  [buildTrade, 'recordType', [], ['order', 'constructor']],
  [buildTrade, 'deleted', [true], [1, 'false', null]],
  [buildTrade, 'updatedAt', ['1970-01-01T00:00:00.000Z', '2999-12-31T23:59:59.999Z'], []],
  [buildTrade, 'updatedAt', [], ['1969-12-31T23:59:59.999Z', '2026-02-30T00:00:00.000Z']],
  [buildTrade, 'quantity', [1, 1e9], [0, -1, 1.5, 1e9 + 1, '1', null]],
  [buildTrade, 'amount', [0, 1e11], [-1, 0.5, 1e11 + 1, 1e30]],
  [buildTrade, 'sequence', [0, 1e9], [-1, 1e9 + 1]],
  [buildTrade, 'date', ['2024-02-29'], ['2026-02-29', '2026-13-01', '2026-1-5', '05/01/2026']],
  [buildTrade, 'date', ['1900-01-01', '2199-12-31'], ['1899-12-31', '2200-01-01']],
  [buildTrade, 'ticker', ['B3SA', 'ABCDEFGHIJ12'], ['ABC', 'ABCDEFGHIJ123', 'petr4', 'PETR4\n']],
  [buildTrade, 'brokerId', [null, 'a_B-1', repeatText(64)], ['', 'a b', repeatText(65)]],
  [buildTrade, 'side', ['sell'], ['short']],
  [buildTrade, 'noteId', [null], [undefined]],
  [buildPortfolio, 'name', ['a', '📈'.repeat(40)], ['', repeatText(41), 'a\0', '\uD800']],
  [buildNote, 'brokerName', ['', repeatText(200)], [repeatText(201)]],
  [buildNote, 'noteNumber', [null, repeatText(64)], [repeatText(65)]],
  [buildWatch, 'lastPrice', [null, 0], [-1]],
  [buildTaxMonthRecord, 'id', ['1900-01', '2199-12'], ['2026-00', '2026-13', '1899-12', '2200-01']],
  [buildPayment, 'taxMonthId', ['2026-12'], ['2026-12-01']],
  [buildDarf, 'code', ['6015'], ['601', 6015]],
  [buildTaxpayer, 'id', ['taxpayer'], ['other']],
  [buildTaxpayer, 'cpf', ['11144477735'], ['111.444.777-35', '1114447773']],
  [buildTaxpayer, 'phone', [repeatText(32)], [repeatText(33)]],
  [buildTaxpayer, 'openingLosses', [], [null]],
  [buildInstrument, 'cnpj', ['12ABC34501DE35'], ['12ABC34501DEXX', '1234']],
  [buildInstrument, 'tradingNames', [repeatNames(100)], [repeatNames(101)]],
  [buildCorporateAction, 'ratioTo', [0, 1e9], [-1, 1.5, 1e9 + 1]],
  [buildCorporateAction, 'unitAmount', ['0', '18.3400', `0.${'1'.repeat(18)}`], []],
  [buildCorporateAction, 'unitAmount', [], ['1,5', '-1', '.5', 1.5, `0.${'1'.repeat(19)}`]],
];

const MAX_TITLE_VALUE_LENGTH = 30;

function createCase(base: SyncRecord, field: string, value: unknown, isValid: boolean) {
  const valueText = String(JSON.stringify(value)).slice(0, MAX_TITLE_VALUE_LENGTH);
  const title = `${base.recordType}.${field} = ${valueText}`;
  return { title, field, isValid, record: { ...base, [field]: value } };
}

/** Values at the limits that the app and the server must agree on. */
export const BOUNDARY_CASES: BoundaryCase[] = BOUNDARIES.flatMap(
  ([buildRecord, field, validValues, invalidValues]) => [
    ...validValues.map((value) => createCase(buildRecord(), field, value, true)),
    ...invalidValues.map((value) => createCase(buildRecord(), field, value, false)),
  ],
);

export function buildRecordOfEachType(): SyncRecord[] {
  return [
    buildPortfolio({ name: 'Ações "longo prazo" 📈' }),
    buildWatch({ lastPrice: 35_10, lastPriceAt: '2026-01-05T12:00:00.123Z' }),
    buildNote(),
    buildTrade(),
    buildTaxMonthRecord({ withheldTax: 1_50 }),
    buildPayment(),
    buildDarf(),
    buildTaxpayer({ openingLosses: { swing: 1, dayTrade: 2, realEstateFund: 3 } }),
    buildInstrument({ tradingNames: ['FII EXEMPLO CI'] }),
    buildCorporateAction({ actionType: 'bonus', unitAmount: '18.3400' }),
    builders.buildIncome(),
  ];
}
