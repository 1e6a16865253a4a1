import { getMonthNumber, getYear, type MonthId } from '../dates';

/**
 * The Selic rate accumulated in each month from January, in basis points: 94 is 0.94%.
 * Source: Banco Central do Brasil, series 4390. Append a month only after it has ended.
 */
const SELIC_BASIS_POINTS_BY_YEAR: Readonly<Record<number, readonly number[]>> = {
  2015: [94, 82, 104, 95, 99, 107, 118, 111, 111, 111, 106, 116],
  2016: [106, 100, 116, 106, 111, 116, 111, 122, 111, 105, 104, 112],
  2017: [109, 87, 105, 79, 93, 81, 80, 80, 64, 64, 57, 54],
  2018: [58, 47, 53, 52, 52, 52, 54, 57, 47, 54, 49, 49],
  2019: [54, 49, 47, 52, 54, 47, 57, 50, 46, 48, 38, 37],
  2020: [38, 29, 34, 28, 24, 21, 19, 16, 16, 16, 15, 16],
  2021: [15, 13, 20, 21, 27, 31, 36, 43, 44, 49, 59, 77],
  2022: [73, 76, 93, 83, 103, 102, 103, 117, 107, 102, 102, 112],
  2023: [112, 92, 117, 92, 112, 107, 107, 114, 97, 100, 92, 89],
  2024: [97, 80, 83, 89, 83, 79, 91, 87, 84, 93, 79, 93],
  2025: [101, 99, 96, 106, 114, 110, 128, 116, 122, 128, 105, 122],
  2026: [116, 100, 121, 109, 107, 112, 122, 109, 108, 107, 97],
};

/** Returns null when the table lacks `monthId`. */
export function getSelicBasisPoints(monthId: MonthId): number | null {
  return SELIC_BASIS_POINTS_BY_YEAR[getYear(monthId)]?.[getMonthNumber(monthId) - 1] ?? null;
}
