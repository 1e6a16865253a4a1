import { isValidDate, type IsoDate } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import type { Side } from '@/lib/domain/records';

/** Regular expression sources, without capture groups, for the values that notes print. */
export const INTEGER = String.raw`(?:\d{1,3}(?:\.\d{3})+|\d+)`;
export const AMOUNT = String.raw`${INTEGER},\d{2}`;
export const PRICE = String.raw`${INTEGER},\d+`;
export const DATE = String.raw`\d{2}/\d{2}/\d{4}`;
/** An amount with any of its sign notations: `-1,00`, `1,00 D`, `1,00 | C`, `-R$ 1,00`. */
export const SIGNED_AMOUNT = String.raw`(?:- ?)?(?:R\$ ?)?-?${AMOUNT}(?![\d%])[ |]*(?:[CD]\b)?`;

const DATE_PATTERN = new RegExp(DATE);

export interface SignedAmount {
  magnitude: Centavos;
  /** Null when the note prints neither a minus sign nor a D/C mark. */
  direction: 'credit' | 'debit' | null;
}

/** Reads the digits of an `INTEGER`, or of an `AMOUNT` as centavos. */
export function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

export function parseSignedAmount(text: string): SignedAmount {
  const magnitude = parseDigits(text);
  if (/[-D]/.test(text)) return { magnitude, direction: 'debit' };
  return { magnitude, direction: text.includes('C') ? 'credit' : null };
}

/** Returns the values that `amount` can stand for, credits positive. */
export function listSignedValues({ magnitude, direction }: SignedAmount): Centavos[] {
  const debit = 0 - magnitude;
  if (direction === null) return [magnitude, debit];
  return [direction === 'credit' ? magnitude : debit];
}

/** A fee with no mark is a debit. */
export function toCharge({ magnitude, direction }: SignedAmount): Centavos {
  return direction === 'credit' ? 0 - magnitude : magnitude;
}

/** Converts a `PRICE` to centavos, keeping the fraction: `1.234,565` is 123456.5. */
export function parseFractionalCentavos(text: string): number {
  return Number(`${text.replace(/\./g, '').replace(',', '.')}e2`);
}

/** `C` is compra and `V` is venda. */
export function parseSide(sideMark: string): Side {
  return sideMark.toUpperCase() === 'C' ? 'buy' : 'sell';
}

/** Returns the first `dd/mm/yyyy` in `text`, or null when it is absent or not a calendar date. */
export function findDate(text: string): IsoDate | null {
  const date = DATE_PATTERN.exec(text)?.[0].split('/').reverse().join('-');
  return date !== undefined && isValidDate(date) ? date : null;
}
