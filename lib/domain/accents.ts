const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

export function removeAccents(text: string): string {
  // Normalization would dominate the note parser's time, and trade rows are almost always ASCII.
  return NON_ASCII.test(text) ? text.normalize('NFD').replace(COMBINING_MARKS, '') : text;
}
