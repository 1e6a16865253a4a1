import type { Instrument } from '../records';
import { getDefaultAssetClass } from './assetClass';
import { isExercisableClass } from './exercise';
import { getTickerRoot } from './ticker';

export interface Company {
  companyName: string | null;
  /** 14 characters with no punctuation. */
  cnpj: string | null;
}

export type CompanyResolver = (ticker: string) => Company;

/**
 * Loads the bundled companies on first use. The user's `instruments` take precedence, field by
 * field. An unlisted option or right takes the company of its root. Other tickers do not, because
 * B3 reassigns roots.
 */
export async function loadCompanyResolver(
  instruments: readonly Instrument[],
): Promise<CompanyResolver> {
  const { COMPANY_BY_TICKER } = await import('./companies.generated');
  const instrumentsByTicker = new Map(instruments.map((instrument) => [instrument.id, instrument]));

  const companiesByRoot = new Map(
    Object.entries(COMPANY_BY_TICKER)
      .filter(([, company]) => company.cnpj !== null)
      .map(([ticker, company]) => [getTickerRoot(ticker), company]),
  );

  function findListedCompany(ticker: string): Company | undefined {
    const company = COMPANY_BY_TICKER[ticker];
    const isIssuedOnRoot = isExercisableClass(getDefaultAssetClass(ticker));
    return company ?? (isIssuedOnRoot ? companiesByRoot.get(getTickerRoot(ticker)) : undefined);
  }

  return (ticker) => {
    const instrument = instrumentsByTicker.get(ticker);
    const listedCompany = findListedCompany(ticker);
    return {
      companyName: instrument?.companyName ?? listedCompany?.companyName ?? null,
      cnpj: instrument?.cnpj ?? listedCompany?.cnpj ?? null,
    };
  };
}
