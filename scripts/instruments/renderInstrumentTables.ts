import { compareStrings } from '@/lib/domain/ordering';
import { ASSET_CLASSES } from '@/lib/domain/records';

import type { InstrumentRow } from './parseInstrumentCsv';

const HEADER = '// Written by `npm run generate:instruments`. Sources: docs/reference-data.md.\n';

/** Returns the source text of each table module by file name. */
export function renderInstrumentTables(rows: readonly InstrumentRow[]): Record<string, string> {
  // A ticker's latest row comes last, so it overwrites the earlier ones in a Map.
  const chronologicalRows = [...rows].sort((first, second) =>
    compareStrings(first.last_seen, second.last_seen),
  );
  const latestRows = [...new Map(chronologicalRows.map((row) => [row.ticker, row])).values()];
  return {
    'assetClasses.generated.ts': HEADER + renderAssetClasses(latestRows),
    'tradingNames.generated.ts': HEADER + renderTradingNames(chronologicalRows),
    'companies.generated.ts': HEADER + renderCompanies(latestRows),
  };
}

function renderAssetClasses(rows: readonly InstrumentRow[]): string {
  const listTickers = (assetClass: string): string[] =>
    rows
      .filter((row) => row.asset_class === assetClass)
      .map((row) => row.ticker)
      .sort();
  const entries = ASSET_CLASSES.map((assetClass) => [assetClass, listTickers(assetClass)] as const);
  return `import type { AssetClass } from '../records';

export const TICKERS_BY_ASSET_CLASS: Readonly<Record<AssetClass, readonly string[]>> = ${renderObject(entries)};

export const UNCLASSIFIED_TICKERS: readonly string[] = ${JSON.stringify(listTickers(''))};
`;
}

function renderTradingNames(rows: readonly InstrumentRow[]): string {
  const lastSeenByKey = new Map<string, Record<string, string>>();
  for (const row of rows.filter(({ trading_name }) => trading_name !== '')) {
    const key = (row.trading_name + row.specification).replace(/\s/g, '').toUpperCase();
    lastSeenByKey.set(key, { ...lastSeenByKey.get(key), [row.ticker]: row.last_seen });
  }
  return `import type { LastSeenByTicker } from './tradingNameCandidates';

export const LAST_SEEN_BY_TRADING_NAME: Readonly<Record<string, LastSeenByTicker>> = ${renderObject([...lastSeenByKey])};
`;
}

function renderCompanies(rows: readonly InstrumentRow[]): string {
  const entries = rows
    .map(({ ticker, company_name, trading_name, cnpj }) => {
      const company = { companyName: company_name || trading_name || null, cnpj: cnpj || null };
      return [ticker, company] as const;
    })
    .filter(([, { companyName, cnpj }]) => companyName !== null || cnpj !== null);
  return `import type { Company } from './companies';

export const COMPANY_BY_TICKER: Readonly<Record<string, Company>> = ${renderObject(entries)};
`;
}

/** One sorted entry per line keeps the diff of an update readable. */
function renderObject(entries: readonly (readonly [string, unknown])[]): string {
  const lines = entries.map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)},`);
  return `{\n${lines.sort().join('\n')}\n}`;
}
