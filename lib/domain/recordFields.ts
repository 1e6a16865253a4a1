import * as v from 'valibot';

import { isValidDate } from './dates';
import {
  BROKER_ID_PATTERN,
  DECIMAL_PATTERN,
  MAX_AMOUNT,
  MAX_DATE,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_RATIO_TERM,
  MIN_DATE,
  TICKER_PATTERN,
} from './recordLimits';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** Days 1 to 28 exist in every month, so they need no calendar look-up. */
const ALWAYS_VALID_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
/** PostgreSQL can store neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const MIN_TIMESTAMP_DATE = '1970-01-01';
const MAX_TIMESTAMP_DATE = '2999-12-31';

function isDateInRange(text: string, minDate: string, maxDate: string): boolean {
  const isValid = ALWAYS_VALID_DATE_PATTERN.test(text) || isValidDate(text);
  return isValid && text >= minDate && text <= maxDate;
}

function isTimestamp(text: string): boolean {
  return (
    isDateInRange(text.slice(0, DATE_LENGTH), MIN_TIMESTAMP_DATE, MAX_TIMESTAMP_DATE) &&
    TIME_PATTERN.test(text.slice(DATE_LENGTH))
  );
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
export function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return createStringSchema(
    (text) =>
      text.length >= minLength &&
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
export const date = createStringSchema((text) => isDateInRange(text, MIN_DATE, MAX_DATE));
export const timestamp = createStringSchema(isTimestamp);
export const monthId = createStringSchema((text) =>
  isDateInRange(`${text}-01`, MIN_DATE, MAX_DATE),
);
export const amount = createIntegerSchema(0, MAX_AMOUNT);
export const quantity = createIntegerSchema(1, MAX_QUANTITY);
export const name = createTextSchema(0, MAX_NAME_LENGTH);
export const brokerId = createPatternSchema(BROKER_ID_PATTERN);
export const ratioTerm = createIntegerSchema(0, MAX_RATIO_TERM);
