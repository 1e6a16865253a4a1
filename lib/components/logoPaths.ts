/** The mark is a payment slip with a torn lower edge and a check, on a square of this size. */
export const LOGO_SIZE = 64;
export const LOGO_SLIP_PATH =
  'M19 4h26a9 9 0 0 1 9 9v47l-7.333-6-7.334 6L32 54l-7.333 6-7.334-6L10 60V13a9 9 0 0 1 9-9Z';
export const LOGO_CHECK_PATH = 'm21.5 29.5 7.5 7.5 13.5-15';
export const LOGO_CHECK_WIDTH = 6;
