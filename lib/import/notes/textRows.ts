import { removeAccents } from '@/lib/domain/accents';

import type { TextItem } from '../pdf/types';

const SAME_ROW_TOLERANCE = 2.5;
const OVERPRINT_TOLERANCE = 1.5;

export interface TextRow {
  baseline: number;
  items: TextItem[];
  text: string;
  /** `toLabelKey(text)`. */
  key: string;
}

/** Keeps only lower-case ASCII letters and digits, so that `Nr. nota` equals `Nr.Nota`. */
export function toLabelKey(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '');
}

export function joinText(items: readonly TextItem[]): string {
  return items.map((item) => item.text).join(' ');
}

/** Nubank simulates bold type by printing a string twice at almost the same position. */
function isOverprint(item: TextItem, previousItem: TextItem | undefined): boolean {
  return previousItem?.text === item.text && item.left - previousItem.left <= OVERPRINT_TOLERANCE;
}

export function createRow(baseline: number, unsortedItems: readonly TextItem[]): TextRow {
  const items = [...unsortedItems]
    .sort((first, second) => first.left - second.left)
    .filter((item, index, sortedItems) => !isOverprint(item, sortedItems[index - 1]));
  const text = joinText(items);
  return { baseline, items, text, key: toLabelKey(text) };
}

/** Groups items by baseline, top to bottom. The order of the content stream carries no meaning. */
export function groupRows(items: readonly TextItem[]): TextRow[] {
  const groups: { baseline: number; items: TextItem[] }[] = [];
  for (const item of [...items].sort((first, second) => first.baseline - second.baseline)) {
    const group = groups.at(-1);
    if (group && item.baseline - group.baseline <= SAME_ROW_TOLERANCE) group.items.push(item);
    else groups.push({ baseline: item.baseline, items: [item] });
  }
  return groups.map((group) => createRow(group.baseline, group.items));
}

/** Splits items at spaces and after colons. Positions inside an item assume equal glyph widths. */
export function splitWords(items: readonly TextItem[]): TextItem[] {
  const words: TextItem[] = [];
  for (const { text, left, right, baseline } of items) {
    const glyphWidth = (right - left) / text.length;
    let endIndex = 0;
    for (const word of text.match(/[^\s:]+:?/g) ?? []) {
      const startIndex = text.indexOf(word, endIndex);
      endIndex = startIndex + word.length;
      words.push({
        text: word,
        left: left + startIndex * glyphWidth,
        right: left + endIndex * glyphWidth,
        baseline,
      });
    }
  }
  return words;
}

/** Returns the row of `rows` whose baseline is nearest to `baseline`; the upper one on a tie. */
export function findNearestRow(
  rows: readonly TextRow[],
  baseline: number,
  maxDistance: number,
): TextRow | null {
  let nearestRow: TextRow | null = null;
  let nearestDistance = maxDistance;
  for (const row of rows) {
    const distance = Math.round(Math.abs(row.baseline - baseline));
    if (distance > maxDistance || (nearestRow && distance >= nearestDistance)) continue;
    nearestRow = row;
    nearestDistance = distance;
  }
  return nearestRow;
}
