import { createDate, isValidDate, type IsoDate } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import type { DecimalString } from '@/lib/domain/records';

const GROUPED_NUMBER = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const UNGROUPED_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const SEPARATED_DATE = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4}|\d{2})$/;
const COMPACT_DATE = /^(\d{2})(\d{2})(\d{4})$/;
const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;

/**
 * Parses a non-negative number as Brazilians type it: `1.234,5` → `"1234.5"`. A dot that cannot
 * be a thousands separator (`31.42`) is a decimal separator. Returns null for any other text.
 */
export function parseDecimal(text: string): DecimalString | null {
  const numberText = text.replace(/R\$|%/gi, '').trim();
  const match = GROUPED_NUMBER.exec(numberText) ?? UNGROUPED_NUMBER.exec(numberText);
  if (!match) return null;
  const [, integerText = '', decimals] = match;
  const integer = integerText.replace(/\./g, '').replace(/^0+/, '') || '0';
  return decimals ? `${integer}.${decimals}` : integer;
}

function parseScaledInteger(text: string, decimalCount: number): number | null {
  const decimal = parseDecimal(text);
  if (decimal === null) return null;
  const [integer = '', decimals = ''] = decimal.split('.');
  const significantDecimals = decimals.replace(/0+$/, '');
  if (significantDecimals.length > decimalCount) return null;
  const value = Number(integer + significantDecimals.padEnd(decimalCount, '0'));
  return Number.isSafeInteger(value) ? value : null;
}

/** Returns null for a fraction of a centavo. */
export function parseMoney(text: string): Centavos | null {
  return parseScaledInteger(text, 2);
}

/** Returns null for a fractional quantity. */
export function parseQuantity(text: string): number | null {
  return parseScaledInteger(text, 0);
}

/** Parses a day-first or ISO date. A two-digit year is in the 2000s. Returns null if invalid. */
export function parseDate(text: string): IsoDate | null {
  const dayFirstText = text.trim().replace(ISO_DATE, '$3/$2/$1');
  const match = SEPARATED_DATE.exec(dayFirstText) ?? COMPACT_DATE.exec(dayFirstText);
  if (!match) return null;
  const [, day = '', month = '', yearText = ''] = match;
  const date = createDate(Number(yearText.padStart(4, '20')), Number(month), Number(day));
  return isValidDate(date) ? date : null;
}
