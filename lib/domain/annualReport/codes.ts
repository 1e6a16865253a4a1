import type { AssetClass } from '../records';

/** Every code in this module is from Receita's IRPF program of this year. */
export const PROGRAM_YEAR = 2026;

/** Futures have no cost to declare. */
export type DeclaredAssetClass = Exclude<AssetClass, 'future'>;

/** "Bens e Direitos". */
export const ASSET_CODES: Readonly<Record<DeclaredAssetClass, { group: string; code: string }>> = {
  stock: { group: '03', code: '01' },
  unit: { group: '03', code: '01' },
  bdr: { group: '04', code: '04' },
  option: { group: '04', code: '04' },
  subscriptionRight: { group: '04', code: '04' },
  fiagro: { group: '07', code: '02' },
  fii: { group: '07', code: '03' },
  etf: { group: '07', code: '06' },
  fixedIncomeEtf: { group: '07', code: '08' },
  infrastructureFund: { group: '07', code: '10' },
  otherFund: { group: '07', code: '99' },
};

/** "Dívidas e Ônus Reais". */
export const SHORT_POSITION_DEBT_CODE = '16';

/** "Rendimentos Isentos e Não Tributáveis". */
export const EXEMPT_INCOME_CODES = {
  dividends: '09',
  bonusShares: '18',
  exemptGain: '20',
  fundIncome: '99',
} as const;

/** "Rendimentos Sujeitos à Tributação Exclusiva/Definitiva". */
export const INTEREST_ON_EQUITY_CODE = '10';

/** "Imposto Pago/Retido". */
export const UNUSED_WITHHELD_TAX_CODE = '03';
