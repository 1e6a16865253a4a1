import type { TextItem } from '../pdf/types';
import { joinText, splitWords, toLabelKey, type TextRow } from './textRows';

const MAX_VALUE_DISTANCE_BELOW = 20;
const CELL_EDGE_TOLERANCE = 2;

export interface Label {
  left: number;
  baseline: number;
  followingWords: TextItem[];
}

/** Locates `keyPattern` in the row's key, however the PDF splits or merges the label's words. */
export function findLabel(row: TextRow, keyPattern: RegExp): Label | null {
  const match = keyPattern.exec(row.key);
  if (!match) return null;

  const words = splitWords(row.items);
  let left: number | null = null;
  let keyLength = 0;
  for (const [index, word] of words.entries()) {
    keyLength += toLabelKey(word.text).length;
    if (keyLength <= match.index) continue;
    left ??= word.left;
    if (keyLength >= match.index + match[0].length) {
      return { left, baseline: row.baseline, followingWords: words.slice(index + 1) };
    }
  }
  return null;
}

export function findFirstLabel(rows: readonly TextRow[], keyPattern: RegExp): Label | null {
  const row = rows.find(({ key }) => keyPattern.test(key));
  return row ? findLabel(row, keyPattern) : null;
}

function findValueBelow(rows: readonly TextRow[], label: Label, pattern: RegExp): string | null {
  const cellLeft = label.left - CELL_EDGE_TOLERANCE;
  const cellRight = label.followingWords.find(({ text }) => /\w/.test(text))?.left ?? Infinity;

  for (const row of rows) {
    const distance = row.baseline - label.baseline;
    if (distance <= 0 || distance > MAX_VALUE_DISTANCE_BELOW) continue;
    const words = splitWords(row.items.filter(({ right }) => right > cellLeft)).filter(
      ({ left, right }) => right > cellLeft && left < cellRight,
    );
    for (const index of words.keys()) {
      const match = pattern.exec(joinText(words.slice(index)));
      if (match) return match[0];
    }
  }
  return null;
}

/**
 * Returns the text that matches `valuePattern` directly after the label, or else in the cell
 * below it, which extends to the next label of the row. `valuePattern` must start with `^`.
 */
export function findFieldValue(
  rows: readonly TextRow[],
  labelPattern: RegExp,
  valuePattern: RegExp,
): string | null {
  const label = findFirstLabel(rows, labelPattern);
  if (!label) return null;
  const inlineMatch = valuePattern.exec(joinText(label.followingWords));
  return inlineMatch?.[0] ?? findValueBelow(rows, label, valuePattern);
}
