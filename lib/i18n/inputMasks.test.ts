import { maskDateInput, readMoneyInput, readQuantityInput } from './inputMasks';

describe('readMoneyInput', () => {
  it('shifts the amount left when a digit is typed', () => {
    expect(readMoneyInput('3,142', '3,14')).toBe(3142);
  });

  it('shifts the amount left when a digit is typed before the input is reformatted', () => {
    expect(readMoneyInput('0,3100', '3,10')).toBe(3100);
  });

  it('shifts the amount right when a digit is deleted', () => {
    expect(readMoneyInput('31,4', '31,42')).toBe(314);
  });

  it('becomes empty when the last significant digit is deleted', () => {
    expect(readMoneyInput('0,0', '0,03')).toBeNull();
  });

  it('accepts a typed zero', () => {
    expect(readMoneyInput('0', '')).toBe(0);
  });

  it('keeps the value of a pasted amount', () => {
    expect(readMoneyInput('31,4', '')).toBe(3140);
  });

  it('ignores a digit beyond the maximum length', () => {
    expect(readMoneyInput('99.999.999.999,991', '99.999.999.999,99')).toBe(9999999999999);
  });
});

describe('readQuantityInput', () => {
  it('ignores the thousands separators', () => {
    expect(readQuantityInput('1.0005', '1.000')).toBe(10005);
  });

  it('keeps the previous quantity when a fraction is pasted', () => {
    expect(readQuantityInput('1,5', '200')).toBe(200);
  });
});

it.each([
  ['05', '05'],
  ['050', '05/0'],
  ['05/012', '05/01/2'],
  ['05/01/20', '05/01/20'],
  ['5/1/2027', '05/01/2027'],
])('masks the date input %s as %s', (text, expected) => {
  expect(maskDateInput(text)).toBe(expected);
});
