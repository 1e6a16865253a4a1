/** The mark is a payment slip with a torn lower edge and a check, on a square of this size. */
export const LOGO_SIZE = 64;
export const LOGO_SLIP_PATH =
  'M14 4h36a4 4 0 0 1 4 4v52l-5.5-4.5L43 60l-5.5-4.5L32 60l-5.5-4.5L21 60l-5.5-4.5L10 60V8a4 4 0 0 1 4-4Z';
export const LOGO_CHECK_PATH = 'm21.5 29.5 7.5 7.5 13.5-15';
export const LOGO_CHECK_WIDTH = 6;
