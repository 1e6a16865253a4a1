// The server enforces the same limits; the API contract suite checks that both agree.
export const MAX_QUANTITY = 1_000_000_000;
/** In centavos. */
export const MAX_AMOUNT = 100_000_000_000;
export const MAX_SEQUENCE = 1_000_000_000;
export const MAX_RATIO_TERM = 1_000_000_000;

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';

export const MAX_PORTFOLIO_NAME_LENGTH = 40;
export const MAX_NAME_LENGTH = 200;
export const MAX_PHONE_LENGTH = 32;
export const MAX_NOTE_NUMBER_LENGTH = 64;
export const MAX_TRADING_NAME_COUNT = 100;

export const BROKER_ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;
export const TICKER_PATTERN = /^[A-Z0-9]{4,12}$/;
/** A `DecimalString`. */
export const DECIMAL_PATTERN = /^\d{1,12}(\.\d{1,18})?$/;
