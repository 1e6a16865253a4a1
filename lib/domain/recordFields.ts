import * as v from 'valibot';

import {
  MAX_AMOUNT,
  MAX_DATE,
  MAX_IDENTIFIER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MIN_DATE,
  TICKER_PATTERN,
} from './recordLimits';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const MONTH_ID_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const DECIMAL_PATTERN = /^\d{1,12}(\.\d{1,12})?$/;
/** PostgreSQL can store neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const SHORTEST_MONTH_DAY_COUNT = 28;

function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text) || text < MIN_DATE || text > MAX_DATE) return false;
  const day = Number(text.slice('YYYY-MM-'.length));
  return day <= SHORTEST_MONTH_DAY_COUNT || new Date(text).getUTCDate() === day;
}

function isTimestamp(text: string): boolean {
  return isCalendarDate(text.slice(0, DATE_LENGTH)) && TIME_PATTERN.test(text.slice(DATE_LENGTH));
}

// Each field is one `custom` predicate: a `pipe` costs several calls and allocations per field,
// which an import pays on every row.
function createStringSchema(isValid: (text: string) => boolean): v.GenericSchema<string> {
  return v.custom<string>((input) => typeof input === 'string' && isValid(input));
}

export function createPatternSchema(pattern: RegExp): v.GenericSchema<string> {
  return createStringSchema((text) => pattern.test(text));
}

/** `maxLength` counts code points, as the server does. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return createStringSchema(
    (text) =>
      text.length > 0 &&
      (text.length <= maxLength || [...text].length <= maxLength) &&
      !UNSTORABLE_CHARACTER_PATTERN.test(text),
  );
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.custom<number>(
    (input) => typeof input === 'number' && Number.isInteger(input) && input >= min && input <= max,
  );
}

export const uuid = createPatternSchema(UUID_PATTERN);
export const ticker = createPatternSchema(TICKER_PATTERN);
export const decimal = createPatternSchema(DECIMAL_PATTERN);
export const date = createStringSchema(isCalendarDate);
export const timestamp = createStringSchema(isTimestamp);
export const monthId = createStringSchema(
  (text) => MONTH_ID_PATTERN.test(text) && isCalendarDate(`${text}-01`),
);
export const amount = createIntegerSchema(0, MAX_AMOUNT);
export const quantity = createIntegerSchema(1, MAX_QUANTITY);
export const name = createTextSchema(MAX_NAME_LENGTH);
export const identifier = createTextSchema(MAX_IDENTIFIER_LENGTH);
