import type { CompanyResolver } from '../instruments/companies';
import { compareTickers } from '../instruments/ticker';
import { sumBy, type Centavos } from '../money';
import type { IncomeSection, PayerLine } from './types';

/** Groups `receipts` by payer, because the return takes one line for PETR3 and PETR4 together. */
export function createIncomeSection(
  code: string,
  receipts: readonly { ticker: string; amount: Centavos }[],
  getCompany: CompanyResolver,
): IncomeSection {
  const payersByKey = new Map<string, PayerLine>();
  for (const { ticker, amount } of [...receipts].sort(compareTickers)) {
    const company = getCompany(ticker);
    const payerKey = company.cnpj ?? ticker;
    const payer = payersByKey.get(payerKey) ?? { ...company, tickers: [], amount: 0 };
    if (!payer.tickers.includes(ticker)) payer.tickers.push(ticker);
    payer.amount += amount;
    payersByKey.set(payerKey, payer);
  }
  const payers = [...payersByKey.values()].filter(({ amount }) => amount > 0);
  return { code, total: sumBy(payers, (payer) => payer.amount), payers };
}
