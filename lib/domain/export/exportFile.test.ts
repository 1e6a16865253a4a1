import { buildRecordOfEachType } from '@/test/boundaryRecords';
import { buildTrade } from '@/test/builders';

import { parseExport, serializeExport } from './exportFile';
import { createRecordSet } from '../recordSet';

const EXPORTED_AT = '2026-03-10T15:00:00.000Z';

function createExportText(records: unknown[]) {
  return JSON.stringify({ formatVersion: 1, exportedAt: EXPORTED_AT, records });
}

test('an export parses back to the same records', () => {
  const records = buildRecordOfEachType();

  const text = serializeExport(createRecordSet(records), new Date(EXPORTED_AT));

  expect(parseExport(text)).toEqual({ formatVersion: 1, exportedAt: EXPORTED_AT, records });
});

test.each([
  ['truncated JSON', '{"formatVersion": 1, "rec', 'invalidJson'],
  ['another JSON file', '{"name": "darfeito"}', 'notAnExport'],
  ['null', 'null', 'notAnExport'],
  ['a file with no records array', '{"formatVersion": 1}', 'notAnExport'],
  ['a later format', '{"formatVersion": 2}', 'unsupportedVersion'],
])('refuses %s', (_, text, code) => {
  expect(() => parseExport(text)).toThrow(expect.objectContaining({ code }));
});

test('an invalid record is named by index, type and field', () => {
  const text = createExportText([buildTrade(), buildTrade({ date: '2026-02-30' })]);

  expect(() => parseExport(text)).toThrow(
    expect.objectContaining({
      code: 'invalidRecord',
      recordIndex: 1,
      recordType: 'trade',
      field: 'date',
    }),
  );
});

test('a repeated id is refused', () => {
  const trade = buildTrade();

  expect(() => parseExport(createExportText([trade, { ...trade, quantity: 1 }]))).toThrow(
    expect.objectContaining({ code: 'duplicateRecord', recordIndex: 1 }),
  );
});

test.each([
  '2026-03-10T15:00:00Z',
  '2026-03-10T15:00:00.000000+00:00',
  '2026-03-10T12:00:00-03:00',
  '2026-03-10 12:00:00-0300',
])('the timestamp %s is read as the same instant in UTC', (updatedAt) => {
  const { records } = parseExport(createExportText([buildTrade({ updatedAt })]));

  expect(records[0].updatedAt).toBe('2026-03-10T15:00:00.000Z');
});

test.each(['2026-03-10T15:00:00', '2026-02-30T15:00:00Z'])(
  'refuses the timestamp %s',
  (updatedAt) => {
    expect(() => parseExport(createExportText([buildTrade({ updatedAt })]))).toThrow(
      expect.objectContaining({ code: 'invalidRecord', field: 'updatedAt' }),
    );
  },
);
