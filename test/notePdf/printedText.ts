import { StandardFontEmbedder, StandardFonts } from '@cantoo/pdf-lib';

import type { PlacedText } from './types';

export const FONT_SIZE = 6;
const CENTAVO_DIGIT_COUNT = 2;

type FontName = Parameters<typeof StandardFontEmbedder.for>[0];
const fontMetrics = StandardFontEmbedder.for(StandardFonts.Helvetica as unknown as FontName);

export function measureText(text: string) {
  return fontMetrics.widthOfTextAtSize(text, FONT_SIZE);
}

export function getLeft({ text, x, isRightAligned }: PlacedText) {
  return isRightAligned ? x - measureText(text) : x;
}

export function placeLeft(text: string, x: number, y: number): PlacedText {
  return { text, x, y };
}

export function placeRight(text: string, x: number, y: number): PlacedText {
  return { text, x, y, isRightAligned: true };
}

export function formatInteger(value: number) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** Formats the magnitude of `centavos`. */
export function formatAmount(centavos: number, digitCount = CENTAVO_DIGIT_COUNT) {
  const [reais, fraction] = (Math.abs(centavos) / 100).toFixed(digitCount).split('.');
  return `${formatInteger(Number(reais))},${fraction}`;
}

export function formatDate(date: string) {
  return date.split('-').reverse().join('/');
}

export function getDirectionMark(centavos: number) {
  return centavos > 0 ? 'C' : 'D';
}

export function sumValues(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

export function splitIntoChunks<Item>(items: Item[], chunkSize: number) {
  const chunkCount = Math.max(1, Math.ceil(items.length / chunkSize));
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
