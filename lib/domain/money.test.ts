import * as fc from 'fast-check';

import {
  allocateByLargestRemainder,
  multiplyDivide,
  multiplyDivideTruncated,
  parseDecimal,
  sumBy,
} from './money';

describe('multiplyDivide', () => {
  it.each([
    [5, 1, 2, 3],
    [-5, 1, 2, -3],
    [10, 1, 3, 3],
    [20, 1, 3, 7],
    [-1, 1, 3, 0],
    [-5, -1, -2, -3],
  ])('rounds %i * %i / %i to %i', (value, numerator, denominator, expected) => {
    expect(multiplyDivide(value, numerator, denominator)).toBe(expected);
  });

  it('stays exact when the product exceeds the safe integers', () => {
    expect(multiplyDivide(99_999_999_999, 999_999_999, 1_999_999_998)).toBe(50_000_000_000);
  });
});

describe('multiplyDivideTruncated', () => {
  it('drops the fraction of a centavo', () => {
    expect(multiplyDivideTruncated(3_136_78, 5, 100_000)).toBe(15);
  });
});

describe('allocateByLargestRemainder', () => {
  it('gives the unallocated units to the largest remainders', () => {
    expect(allocateByLargestRemainder(10, [1, 2, 4])).toEqual([1, 3, 6]);
  });

  it('favours the lower index among equal remainders', () => {
    expect(allocateByLargestRemainder(100, [1, 1, 1])).toEqual([34, 33, 33]);
  });

  it('splits a negative total like a positive one', () => {
    expect(allocateByLargestRemainder(-10, [1, 2, 4])).toEqual([-1, -3, -6]);
  });

  it('splits evenly when every weight is zero', () => {
    expect(allocateByLargestRemainder(4, [0, 0])).toEqual([2, 2]);
  });

  it("allocates fees that add up to the note's", () => {
    const amounts = fc.array(fc.integer({ min: 0, max: 1e11 }), { minLength: 1, maxLength: 30 });
    const property = fc.property(fc.nat(1e9), amounts, (fees, weights) => {
      expect(sumBy(allocateByLargestRemainder(fees, weights), (part) => part)).toBe(fees);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('parseDecimal', () => {
  it('keeps every announced decimal', () => {
    expect(parseDecimal('18.3412')).toEqual({ numerator: 183_412, denominator: 10_000 });
  });

  it.each(['', '-1', '1,5', '1e3', '.5'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});
