import { isValidTicker, normalizeTicker } from './ticker';

it.each([
  [' petr4 ', 'PETR4'],
  ['PETR4F', 'PETR4'],
  ['klbn11f', 'KLBN11'],
  ['MRSA3BF', 'MRSA3B'],
  ['CCM H24', 'CCMH24'],
  ['ABCF', 'ABCF'],
])('normalizes "%s" to %s', (text, expectedTicker) => {
  expect(normalizeTicker(text)).toBe(expectedTicker);
});

it.each(['B3SA3', 'M1TA34', 'PETRA300W2', 'ABCD'])('accepts the ticker %s', (ticker) => {
  expect(isValidTicker(ticker)).toBe(true);
});

it.each(['', 'ABC', 'ABCDEFGHIJKLM', 'PETR-4', 'AÇÃO3'])('rejects the ticker "%s"', (ticker) => {
  expect(isValidTicker(ticker)).toBe(false);
});
