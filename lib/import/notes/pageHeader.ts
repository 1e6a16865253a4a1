import type { IsoDate } from '@/lib/domain/dates';

import { findFieldValue } from './labels';
import { DATE, findDate, INTEGER, parseDigits } from './printedValues';
import type { TextRow } from './textRows';

const TRADE_DATE_LABEL = /data(?:d[eo])?pregao/;
const NOTE_NUMBER_LABEL = /(?:numero|nro?|no?)(?:da)?nota/;
const SHEET_NUMBER_LABEL = /folha/;

const DATE_VALUE = new RegExp(`^${DATE}`);
/** Banco do Brasil prefixes the number with the trade date: `07122026/1.000.013`. */
const NOTE_NUMBER_VALUE = new RegExp(String.raw`^(?:\d{8}/)?${INTEGER}(?!\S)`);
const SHEET_NUMBER_VALUE = /^\d{1,3}(?![\d.])/;
const CNPJ = /\d{2}\.\d{3}\.\d{3}\/\d{4}-\d{2}/;
const BROKER_NAME = /corretora|investimento|distribuidora|[cd]tvm|\bs[./]a\b/i;
const BROKER_FIELD_LABEL = /^(?:n[uú]mero da )?corretora$/i;
const TEXT_AFTER_BROKER_NAME = / (?:Folha|Fone|Tel|C\.?N\.?P\.?J)\b.*/;

export interface PageHeader {
  brokerCnpj: string | null;
  brokerName: string | null;
  noteNumber: string | null;
  tradeDate: IsoDate | null;
  /** The page's index within its note (`Folha`), 1-based. */
  sheetNumber: number | null;
}

function readNoteNumber(rows: readonly TextRow[]): string | null {
  const text = findFieldValue(rows, NOTE_NUMBER_LABEL, NOTE_NUMBER_VALUE) ?? '';
  // Inter prints 0 on notes that have no number.
  return text.replace(/^.*\/|\./g, '').replace(/^0+/, '') || null;
}

function readBrokerName(rows: readonly TextRow[]): string | null {
  const nameRow = rows.find(({ text }) => BROKER_NAME.test(text) && !BROKER_FIELD_LABEL.test(text));
  return nameRow?.text.replace(TEXT_AFTER_BROKER_NAME, '') ?? null;
}

function readBrokerCnpj(rows: readonly TextRow[]): string | null {
  const cnpjRow = rows.find(({ text }) => CNPJ.test(text));
  return cnpjRow?.text.match(CNPJ)?.[0].replace(/\D/g, '') ?? null;
}

/** Returns null for a page with no trade date label, such as Inter's second page. */
export function readPageHeader(rows: readonly TextRow[]): PageHeader | null {
  if (!rows.some(({ key }) => TRADE_DATE_LABEL.test(key))) return null;

  const sheetNumberText = findFieldValue(rows, SHEET_NUMBER_LABEL, SHEET_NUMBER_VALUE);
  return {
    brokerCnpj: readBrokerCnpj(rows),
    brokerName: readBrokerName(rows),
    noteNumber: readNoteNumber(rows),
    tradeDate: findDate(findFieldValue(rows, TRADE_DATE_LABEL, DATE_VALUE) ?? ''),
    sheetNumber: sheetNumberText === null ? null : parseDigits(sheetNumberText),
  };
}
