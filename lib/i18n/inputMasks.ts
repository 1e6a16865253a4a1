import type { Centavos } from '@/lib/domain/money';

import { formatDate } from './formatDate';
import { parseDate, parseMoney, parseQuantity } from './parseInput';

/** Exceeds every record limit, so that validation reports those, and is a safe integer. */
const MAX_DIGIT_COUNT = 13;
const DATE_DIGIT_COUNT = 'DDMMYYYY'.length;

function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** True when `text` is `previousText` with characters added to or removed from its end. */
function isEditAtEnd(text: string, previousText: string): boolean {
  return previousText !== '' && (text.startsWith(previousText) || previousText.startsWith(text));
}

/**
 * A native input drops a reformatted value when the next key arrives first, so fast typing after
 * `0,31` reports `0,3100` while `previousText` is already `3,10`.
 */
function isUnformattedInput(text: string, previousText: string): boolean {
  if (previousText === '' || !/,\d{3,}$/.test(text)) return false;
  const getSignificantDigits = (value: string): string => removeNonDigits(value).replace(/^0+/, '');
  return getSignificantDigits(text).startsWith(getSignificantDigits(previousText));
}

function readDigits(text: string, previousText: string): number | null {
  const digits = removeNonDigits(text);
  if (digits.length > MAX_DIGIT_COUNT) return Number(removeNonDigits(previousText)) || null;
  const isCleared = Number(digits) === 0 && text.length < previousText.length;
  return digits === '' || isCleared ? null : Number(digits);
}

/** Typed digits fill from the centavos. Pasted text with a separator (`31,4`) keeps its value. */
export function readMoneyInput(text: string, previousText: string): Centavos | null {
  const isTyped = isEditAtEnd(text, previousText) || isUnformattedInput(text, previousText);
  const isPastedAmount = /[.,]/.test(text) && !isTyped;
  const pastedAmount = isPastedAmount ? parseMoney(text) : null;
  return pastedAmount ?? readDigits(text, previousText);
}

/** Text with a decimal comma is accepted only when it is a whole number: `1,5` never becomes 15. */
export function readQuantityInput(text: string, previousText: string): number | null {
  if (text.includes(',')) return parseQuantity(text) ?? parseQuantity(previousText);
  return readDigits(text, previousText);
}

/** Inserts the slashes of `DD/MM/YYYY` between typed digits, and normalizes a pasted date. */
export function maskDateInput(text: string): string {
  const pastedDate = /\d{4}/.test(text) ? parseDate(text) : null;
  if (pastedDate) return formatDate(pastedDate);
  return removeNonDigits(text)
    .slice(0, DATE_DIGIT_COUNT)
    .replace(/^(\d{2})(\d)/, '$1/$2')
    .replace(/^(\d{2}\/\d{2})(\d)/, '$1/$2');
}
