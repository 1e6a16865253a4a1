import { CENTAVOS_PER_REAL, type Centavos } from '@/lib/domain/money';
import type { DecimalString } from '@/lib/domain/records';

// Intl.NumberFormat is not used: Hermes on iOS lacks `signDisplay` and `formatToParts`.

export const CURRENCY_SYMBOL = 'R$';
export const HIDDEN_DIGITS = '••••';
export const UNDEFINED_VALUE = '—';
const MINUS_SIGN = '−';
const CURRENCY_PREFIX = `${CURRENCY_SYMBOL}\u00A0`;
export const HIDDEN_MONEY = CURRENCY_PREFIX + HIDDEN_DIGITS;

const MONEY_DECIMALS = 2;
const AVERAGE_PRICE_DECIMALS = 4;
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
/** Fewer than a double holds, so that 1.005 × 100 rounds as 100.5 and not as 100.49999999999999. */
const SIGNIFICANT_DIGITS = 15;

export interface NumberOptions {
  /** Prefixes a positive value with "+". */
  isSigned?: boolean;
  minDecimals?: number;
  maxDecimals?: number;
}

export interface NumberParts {
  sign: string;
  integer: string;
  /** Includes the leading comma; empty when there are no decimals. */
  fraction: string;
}

function getSign(value: number, isSigned: boolean): string {
  if (value < 0) return MINUS_SIGN;
  return isSigned && value > 0 ? '+' : '';
}

function splitNumber(value: number, options: NumberOptions): NumberParts {
  const { isSigned = false, minDecimals = 0, maxDecimals = minDecimals } = options;
  const scaled = Math.abs(value) * 10 ** maxDecimals;
  const rounded = Number.isInteger(scaled)
    ? scaled
    : Math.round(Number(scaled.toPrecision(SIGNIFICANT_DIGITS)));
  const digits = String(rounded).padStart(maxDecimals + 1, '0');
  const integerLength = digits.length - maxDecimals;
  const decimals = digits.slice(integerLength).replace(/0+$/, '').padEnd(minDecimals, '0');
  return {
    sign: rounded === 0 ? '' : getSign(value, isSigned),
    integer: digits.slice(0, integerLength).replace(THOUSANDS_BOUNDARY, '.'),
    fraction: decimals && `,${decimals}`,
  };
}

export function formatNumber(value: number, options: NumberOptions = {}): string {
  const { sign, integer, fraction } = splitNumber(value, options);
  return sign + integer + fraction;
}

export function splitMoney(amount: Centavos, options: NumberOptions = {}): NumberParts {
  return splitNumber(amount / CENTAVOS_PER_REAL, { minDecimals: MONEY_DECIMALS, ...options });
}

/** `123456` → `R$ 1.234,56`, with a no-break space. */
export function formatMoney(amount: Centavos, options: NumberOptions = {}): string {
  const { sign, integer, fraction } = splitMoney(amount, options);
  return sign + CURRENCY_PREFIX + integer + fraction;
}

/** `123456` → `1.234,56`. */
export function formatMoneyDigits(amount: Centavos): string {
  return formatNumber(amount / CENTAVOS_PER_REAL, { minDecimals: MONEY_DECIMALS });
}

/** `price` is in centavos and may be fractional: `1100.5` → `R$ 11,005`. */
export function formatAveragePrice(price: number): string {
  return formatMoney(price, { maxDecimals: AVERAGE_PRICE_DECIMALS });
}

export function formatQuantity(quantity: number): string {
  return formatNumber(quantity, { maxDecimals: 4 });
}

/** `0.0412` → `4,12%`; `0.15` → `15%`. */
export function formatPercent(fraction: number | null, options: NumberOptions = {}): string {
  if (fraction === null || !Number.isFinite(fraction)) return UNDEFINED_VALUE;
  return `${formatNumber(fraction * 100, { maxDecimals: 2, ...options })}%`;
}

export function formatRatio(ratio: number | null): string {
  if (ratio === Infinity) return '∞';
  if (ratio === null || !Number.isFinite(ratio)) return UNDEFINED_VALUE;
  return formatNumber(ratio, { minDecimals: 2 });
}

/** `"18.3412"` → `18,3412`, with every announced digit. */
export function formatDecimal(decimal: DecimalString): string {
  return decimal.replace('.', ',');
}
