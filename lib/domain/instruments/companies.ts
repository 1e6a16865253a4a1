import type { Instrument } from '../records';
import { findListedTickers } from './assetClass';
import { isFutureTicker } from './derivatives';
import { getTickerRoot } from './ticker';

export interface Company {
  companyName: string | null;
  /** 14 characters with no punctuation. */
  cnpj: string | null;
}

export type CompanyResolver = (ticker: string) => Company;

/**
 * Loads the bundled companies on first use. The user's `instruments` take precedence, field by
 * field. An unlisted ticker, such as an option or a right, takes the issuer of its root.
 */
export async function loadCompanyResolver(
  instruments: readonly Instrument[],
): Promise<CompanyResolver> {
  const { COMPANY_BY_TICKER } = await import('./companies.generated');
  const instrumentsByTicker = new Map(instruments.map((instrument) => [instrument.id, instrument]));

  function findListedCompany(ticker: string): Company | undefined {
    const company = COMPANY_BY_TICKER[ticker];
    if (company || isFutureTicker(ticker)) return company;
    return findListedTickers(getTickerRoot(ticker))
      .map((listedTicker) => COMPANY_BY_TICKER[listedTicker])
      .find((rootCompany) => rootCompany?.cnpj);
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
