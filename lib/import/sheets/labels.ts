import type { Cell } from './grid';

const REPLACEMENT_CHARACTER = '\uFFFD';

function normalizeLabel(label: string): string {
  return label
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\(?r\$\)?|[^a-z0-9\uFFFD]/g, '');
}

/**
 * Returns a lookup that ignores case, accents, spaces, punctuation and `(R$)`. U+FFFD, which a
 * Windows-1252 file has for each accented letter, matches any one letter or none.
 */
export function createLabelLookup<Value>(
  valuesByLabel: Readonly<Record<string, Value>>,
): (cell: Cell) => Value | undefined {
  const exactValues = new Map(Object.entries(valuesByLabel));
  const normalizedValues = new Map(
    [...exactValues].map(([label, value]) => [normalizeLabel(label), value]),
  );

  const findByWildcard = (label: string): Value | undefined => {
    const pattern = new RegExp(
      `^${label.replace(/\uFFFD+/g, (characters) => `.{0,${characters.length}}`)}$`,
    );
    return [...normalizedValues].find(([candidate]) => pattern.test(candidate))?.[1];
  };

  return (cell) => {
    if (typeof cell !== 'string') {
      return undefined;
    }
    const exactValue = exactValues.get(cell);
    if (exactValue !== undefined) {
      return exactValue;
    }
    const label = normalizeLabel(cell);
    const hasWildcard = label.includes(REPLACEMENT_CHARACTER) && /[a-z]{2}/.test(label);
    return hasWildcard ? findByWildcard(label) : normalizedValues.get(label);
  };
}

/** The same lookup for values that have several spellings. */
export function createGroupLookup<Value extends string>(
  labelsByValue: Readonly<Partial<Record<Value, readonly string[]>>>,
): (cell: Cell) => Value | undefined {
  const groups = Object.entries(labelsByValue) as [Value, readonly string[]][];
  return createLabelLookup(
    Object.fromEntries(groups.flatMap(([value, labels]) => labels.map((label) => [label, value]))),
  );
}
