import { parseDate, parseDecimal, parseMoney, parseQuantity } from './parseInput';

it.each([
  ['1.234,56', 123456],
  ['R$ 31,4', 3140],
  ['31.42', 3142],
  ['1.000', 100000],
  [',5', 50],
])('parses %s as %d centavos', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

it.each(['', ',', 'abc', '-5', '1,234', '1,234.56', '1.23.4', '1e3'])(
  'rejects the amount "%s"',
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

it.each([
  ['18,3412', '18.3412'],
  ['0.125', '0.125'],
  ['007', '7'],
])('parses the decimal %s as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('rejects a fractional quantity', () => {
  expect(parseQuantity('1,5')).toBeNull();
});

it.each(['05/01/2027', '5/1/27', '05.01.2027', '05012027', '2027-01-05'])(
  'parses the date %s',
  (text) => {
    expect(parseDate(text)).toBe('2027-01-05');
  },
);

it.each(['29/02/2027', '01/13/2027', '05/01', '05/01/202'])('rejects the date %s', (text) => {
  expect(parseDate(text)).toBeNull();
});
