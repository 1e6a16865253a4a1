/** Text for Receita's program. It is Portuguese whatever the app's language, so it is not in the locales. */

import { formatCnpj } from '../darf/taxpayerIds';
import type { Company } from '../instruments/companies';
import type { Holding } from '../ledger/types';
import { CENTAVOS_PER_REAL, type Centavos } from '../money';
import type { AssetClass } from '../records';

interface UnitName {
  singular: string;
  plural: string;
}

const FUND_SHARE = { singular: 'cota', plural: 'cotas' };
const GENERIC_UNIT = { singular: 'unidade', plural: 'unidades' };

const UNIT_NAMES: Readonly<Record<AssetClass, UnitName>> = {
  stock: { singular: 'ação', plural: 'ações' },
  unit: { singular: 'unit', plural: 'units' },
  bdr: { singular: 'BDR', plural: 'BDRs' },
  option: { singular: 'opção', plural: 'opções' },
  subscriptionRight: { singular: 'direito de subscrição', plural: 'direitos de subscrição' },
  future: GENERIC_UNIT,
  etf: FUND_SHARE,
  otherFund: FUND_SHARE,
  fii: FUND_SHARE,
  fiagro: FUND_SHARE,
  fixedIncomeEtf: FUND_SHARE,
  infrastructureFund: FUND_SHARE,
};

const QUANTITY_FORMAT = new Intl.NumberFormat('pt-BR');
const AVERAGE_PRICE_FORMAT = new Intl.NumberFormat('pt-BR', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 4,
});

/** The program's amount fields take no currency sign and no thousands separator: `-1234,56`. */
export function formatPasteAmount(amount: Centavos): string {
  return (amount / CENTAVOS_PER_REAL).toFixed(2).replace('.', ',');
}

export function describeOpenHolding(holding: Holding, company: Company): string {
  const quantity = Math.abs(holding.quantity);
  const { singular, plural } = holding.assetClass ? UNIT_NAMES[holding.assetClass] : GENERIC_UNIT;
  const units = `${QUANTITY_FORMAT.format(quantity)} ${quantity === 1 ? singular : plural}`;
  const asset = describeAsset(holding.ticker, company);
  const averagePrice = AVERAGE_PRICE_FORMAT.format(holding.averagePrice / CENTAVOS_PER_REAL);
  return holding.quantity > 0
    ? `${units} de ${asset}, ao custo médio de R$ ${averagePrice}.`
    : `Posição vendida de ${units} de ${asset}, ao preço médio de R$ ${averagePrice}.`;
}

export function describeClosedHolding(ticker: string, company: Company, year: number): string {
  return `Posição em ${describeAsset(ticker, company)} encerrada em ${year}.`;
}

function describeAsset(ticker: string, { companyName, cnpj }: Company): string {
  const details = [companyName, cnpj && `CNPJ ${formatCnpj(cnpj)}`].filter(Boolean);
  return details.length > 0 ? `${ticker} (${details.join(', ')})` : ticker;
}
