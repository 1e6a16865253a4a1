export interface StringTree {
  [key: string]: string | StringTree;
}

const OTHER_SUFFIX = '_other';

/**
 * Copies each `_other` string to `_zero` and `_many`, unless the key defines them. CLDR puts 0 in
 * the Portuguese category `one` ("0 operação") and exact millions in `many`.
 */
export function addPluralForms(strings: StringTree): StringTree {
  const result: StringTree = {};
  for (const [key, value] of Object.entries(strings)) {
    result[key] = typeof value === 'string' ? value : addPluralForms(value);
    if (key.endsWith(OTHER_SUFFIX)) {
      const baseKey = key.slice(0, -OTHER_SUFFIX.length);
      result[`${baseKey}_zero`] ??= value;
      result[`${baseKey}_many`] ??= value;
    }
  }
  return result;
}
