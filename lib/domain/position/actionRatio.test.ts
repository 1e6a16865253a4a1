import { parseActionRatio } from './actionRatio';

describe('parseActionRatio', () => {
  it.each([
    ['1', '1.5', 2, 3],
    ['100', '10', 10, 1],
    ['1', '0.0484143', 10_000_000, 484_143],
  ])('reduces %s to %s exactly', (from, to, ratioFrom, ratioTo) => {
    expect(parseActionRatio(from, to)).toEqual({ ratioFrom, ratioTo });
  });

  it.each([
    ['0', '2'],
    ['1', ''],
    ['1', '0.12345678901'],
  ])('returns null for %s to "%s"', (from, to) => {
    expect(parseActionRatio(from, to)).toBeNull();
  });
});
