import type { CompanyResolver } from '../instruments/companies';
import { compareTickers } from '../instruments/ticker';
import { getHoldingsAt } from '../ledger/queries';
import type { Holding, Ledger } from '../ledger/types';
import type { AssetClass } from '../records';
import { ASSET_CODES, SHORT_POSITION_DEBT_CODE } from './codes';
import { describeClosedHolding, describeOpenHolding } from './programText';
import type { AssetLine, DebtLine, HoldingLine } from './types';

export function listAssetLines(
  ledger: Ledger,
  year: number,
  getCompany: CompanyResolver,
): AssetLine[] {
  return listHoldingLines(ledger, year, getCompany, ({ quantity }) => quantity > 0)
    .map((line) => ({ ...line, ...getAssetCodes(line.assetClass) }))
    .sort(
      (left, right) =>
        Number(left.group) - Number(right.group) ||
        Number(left.code) - Number(right.code) ||
        compareTickers(left, right),
    );
}

export function listDebtLines(
  ledger: Ledger,
  year: number,
  getCompany: CompanyResolver,
): DebtLine[] {
  return listHoldingLines(ledger, year, getCompany, ({ quantity }) => quantity < 0)
    .map((line) => ({ ...line, code: SHORT_POSITION_DEBT_CODE }))
    .sort(compareTickers);
}

/** Returns a line for each ticker that `isIncluded` at the end of `year` or of the year before. */
function listHoldingLines(
  ledger: Ledger,
  year: number,
  getCompany: CompanyResolver,
  isIncluded: (holding: Holding) => boolean,
): HoldingLine[] {
  const indexHoldings = (closingYear: number): Map<string, Holding> =>
    new Map(
      getHoldingsAt(ledger, `${closingYear}-12-31`)
        .filter((holding) => holding.assetClass !== 'future' && isIncluded(holding))
        .map((holding) => [holding.ticker, holding]),
    );
  const previousHoldings = indexHoldings(year - 1);
  const holdings = indexHoldings(year);

  return [...new Map([...previousHoldings, ...holdings]).values()].map(({ ticker, assetClass }) => {
    const holding = holdings.get(ticker);
    const company = getCompany(ticker);
    return {
      ticker,
      assetClass,
      ...company,
      quantity: Math.abs(holding?.quantity ?? 0),
      previousCost: Math.abs(previousHoldings.get(ticker)?.investedAmount ?? 0),
      cost: Math.abs(holding?.investedAmount ?? 0),
      description: holding
        ? describeOpenHolding(holding, company)
        : describeClosedHolding(ticker, company, year),
    };
  });
}

function getAssetCodes(assetClass: AssetClass | null): Pick<AssetLine, 'group' | 'code'> {
  if (assetClass === null || assetClass === 'future') return { group: null, code: null };
  return ASSET_CODES[assetClass];
}
