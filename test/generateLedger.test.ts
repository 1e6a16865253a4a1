import { parseRecord } from '@/lib/domain/recordSchema';

import { calculateRecords } from './calculateRecords';
import { GENERATED_LEDGER_TODAY, generateLedger } from './generateLedger';
import { LEDGER_PROFILES } from './ledgerProfiles';

describe.each(Object.keys(LEDGER_PROFILES))('generateLedger with the %s profile', (profile) => {
  const options = { profile, tradeCount: 301, seed: 7 };
  const records = generateLedger(options);

  it('gives the requested number of trades', () => {
    expect(calculateRecords(records, GENERATED_LEDGER_TODAY).trades).toHaveLength(301);
  });

  it('gives no ledger warning, except for the short sales that it allows', () => {
    const expectedCodes = LEDGER_PROFILES[profile].allowsShortSales ? ['shortPosition'] : [];

    const { warnings } = calculateRecords(records, GENERATED_LEDGER_TODAY).ledger;

    expect([...new Set(warnings.map((warning) => warning.code))]).toEqual(expectedCodes);
  });

  it('gives valid records', () => {
    expect(records.map((record) => parseRecord(record))).toEqual(records);
  });

  it('repeats its result for the same seed', () => {
    expect(generateLedger(options)).toEqual(records);
  });
});
