import Papa from 'papaparse';
import { object, string, ValidationError, type InferType } from 'yup';

import { isValidDate } from '@/lib/domain/dates';
import { isValidTicker } from '@/lib/domain/instruments/ticker';
import { ASSET_CLASSES } from '@/lib/domain/records';

const FIRST_DATA_ROW_NUMBER = 2;

const rowSchema = object({
  ticker: string()
    .defined()
    .test('ticker', '${path} must be 4 to 12 letters and digits', isValidTicker),
  trading_name: string().defined(),
  specification: string().defined(),
  asset_class: string()
    .defined()
    .oneOf(['', ...ASSET_CLASSES]),
  last_seen: string()
    .defined()
    .transform((value: string) => (/^\d{4}$/.test(value) ? `${value}-12-31` : value))
    .test('date', '${path} must be YYYY-MM-DD or YYYY', (value, { parent }) =>
      value === '' ? parent.trading_name === '' : isValidDate(value),
    ),
  company_name: string().defined(),
  cnpj: string()
    .defined()
    .matches(/^([0-9A-Z]{12}\d{2})?$/, '${path} must be 14 characters with no punctuation'),
});

export type InstrumentRow = InferType<typeof rowSchema>;

/** Throws an error that names the first invalid row of `csvText`. */
export function parseInstrumentCsv(csvText: string): InstrumentRow[] {
  const { data, errors } = Papa.parse<unknown>(csvText, {
    header: true,
    skipEmptyLines: 'greedy',
    transform: (value) => value.trim(),
  });
  const [error] = errors;
  if (error) throw new Error(`Row ${(error.row ?? 0) + FIRST_DATA_ROW_NUMBER}: ${error.message}`);
  if (data.length === 0) throw new Error('The CSV has no data rows');
  return data.map((row, index) => validateRow(row, index + FIRST_DATA_ROW_NUMBER));
}

function validateRow(row: unknown, rowNumber: number): InstrumentRow {
  try {
    return rowSchema.validateSync(row);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new Error(`Row ${rowNumber}: ${error.message}`);
  }
}
