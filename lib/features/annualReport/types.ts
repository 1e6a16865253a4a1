import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/components/useFormat';
import type { Centavos } from '@/lib/domain/money';
import type { AssetClass } from '@/lib/domain/records';

export const REPORT_TABS = ['holdings', 'income', 'months', 'tax'] as const;
export type ReportTab = (typeof REPORT_TABS)[number];

export type ReportField = { label: string } & (
  | { kind: 'amount'; amount: Centavos }
  | { kind: 'text'; text: string; pasteText: string }
  | { kind: 'name'; text: string }
  /** A sentence, which may state an amount. */
  | { kind: 'description'; text: string }
  | { kind: 'missing' }
);

/** A value of `ticker` that the user can supply or correct. */
export interface ReportQuestion {
  kind: 'assetClass' | 'cnpj' | 'editCnpj';
  ticker: string;
}

/** One item to create in Receita's program. */
export interface ReportEntry {
  key: string;
  title: string;
  /** The program's code for the item. */
  code?: string;
  hint?: string;
  fields: ReportField[];
  question?: ReportQuestion;
}

/** One form ("ficha") of the program. The screen and the PDF both render these. */
export interface ReportSection {
  tab: ReportTab;
  title: string;
  note: string;
  entries: ReportEntry[];
}

export interface ReportContext {
  t: TFunction<'annualReport'>;
  format: Pick<Formatters, 'formatMoney' | 'formatMonthTitle'>;
  getAssetClass: (ticker: string) => AssetClass | null;
  hasTypedCnpj: (ticker: string) => boolean;
}
