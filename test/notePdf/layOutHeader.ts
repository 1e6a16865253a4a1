import { formatDate, placeLeft, placeRight } from './printedText';
import type { NoteFixture, PlacedText } from './types';

export const DEFAULT_TRADE_DATE = '2025-03-10';
const DEFAULT_NOTE_NUMBER = '1001';

export interface HeaderLayout {
  broker: { name: string; cnpj: string };
  noteNumberLabel: string;
  /** `boxed` right-aligns each value below its label; `stacked` left-aligns it. */
  headerStyle: 'boxed' | 'stacked' | 'inline';
}

function layOutFields(note: NoteFixture, layout: HeaderLayout, sheetNumber: number) {
  const noteNumber = note.noteNumber ?? DEFAULT_NOTE_NUMBER;
  const tradeDate = formatDate(note.tradeDate ?? DEFAULT_TRADE_DATE);
  switch (layout.headerStyle) {
    case 'inline':
      return [
        placeLeft('Data da consulta: 31/12/2026', 35, 120),
        placeLeft(`Data pregão: ${tradeDate} ${layout.noteNumberLabel}: ${noteNumber}`, 35, 130),
        placeLeft(`Folha: ${sheetNumber}`, 300, 130),
      ];
    case 'stacked':
      return [
        placeLeft('Folha', 429, 12),
        placeLeft(String(sheetNumber), 429, 20),
        placeLeft(layout.noteNumberLabel, 359, 32),
        placeLeft(noteNumber, 359, 43),
        placeLeft('Data Pregão', 429, 32),
        placeLeft(tradeDate, 429, 43),
      ];
    case 'boxed':
      return [
        placeLeft(layout.noteNumberLabel, 431, 56),
        placeRight(noteNumber, 470, 65),
        placeLeft('Folha', 476, 56),
        placeRight(String(sheetNumber), 497, 65),
        placeLeft('Data pregão', 516, 56),
        placeRight(tradeDate, 554, 65),
      ];
  }
}

export function layOutHeader(
  note: NoteFixture,
  layout: HeaderLayout,
  sheetNumber: number,
): PlacedText[] {
  const broker = note.broker ?? layout.broker;
  return [
    placeLeft('NOTA DE CORRETAGEM', 119, 46),
    ...layOutFields(note, layout, sheetNumber),
    placeLeft(broker.name, 130, 85),
    placeLeft('Rua das Laranjeiras, 100 - 2º andar', 130, 94),
    placeLeft(`C.N.P.J: ${broker.cnpj}`, 130, 103),
    placeLeft('Cliente', 35, 146),
    placeLeft('MARIA EXEMPLO DA SILVA', 137, 154),
    placeLeft('000.000.000-00', 430, 154),
    placeLeft('Custodiante', 430, 183),
    placeRight('0,00 C', 420, 191),
  ];
}
