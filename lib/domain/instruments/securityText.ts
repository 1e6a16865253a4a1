/** The grammar of a note's security text: trading name, specification, event marker, segment. */

const SPECIFICATION =
  '(?:(?:ON|PN[A-F]?)(?: ?REC)?|DRN(?: [AC]\\b|[AC])?|DR[E123]|UNT|CI|DIR|FIDC|TPR)';

/** "Ex" an event (dividend, interest, income, bonus, subscription...), or "updated". */
const EVENT_MARKER = '(?:E[ABCDGJRSX]{1,3}|ATZ)';
const SEGMENT = '(?:NM|N1|N2|MA|MB|M2)';

/** Extracted text can lose any of its spaces. */
const QUALIFIERS = `(?: ?${EVENT_MARKER})?(?: ?${SEGMENT})?`;

const QUALIFIERS_PATTERN = new RegExp(`^${QUALIFIERS}$`);
const KEY_PATTERN = new RegExp(`^(.+${SPECIFICATION})${QUALIFIERS}$`);
const LEADING_SPECIFICATION_PATTERN = new RegExp(`^(${SPECIFICATION}${QUALIFIERS}) (.+)$`);
const TRAILING_SPECIFICATION_PATTERN = new RegExp(` ${SPECIFICATION}${QUALIFIERS}$`);
const SPECIFICATION_WORD_PATTERN = new RegExp(`^(${SPECIFICATION})${QUALIFIERS}$`);

const SUFFIX_BY_SPECIFICATION: Readonly<Record<string, string>> = {
  ON: '3',
  PN: '4',
  PNA: '5',
  PNB: '6',
  PNC: '7',
  PND: '8',
  UNT: '11',
  CI: '11',
};

export function splitSecurityWords(securityText: string): string[] {
  return securityText.toUpperCase().match(/\S+/g) ?? [];
}

/** Returns the key under which `securityText` is stored in `Instrument.tradingNames`. */
export function getTradingNameKey(securityText: string): string {
  const [compactText] = listCompactTexts(securityText);
  return KEY_PATTERN.exec(compactText)?.[1] ?? compactText;
}

/** Returns, longest first, each prefix of the compact text that only qualifiers follow. */
export function listTradingNameKeys(securityText: string): string[] {
  return [...new Set(listCompactTexts(securityText))].flatMap(listQualifiedPrefixes);
}

/** Returns the ticker suffix that the printed specification implies: `4` for `PN`. */
export function getImpliedSuffix(securityText: string): string | null {
  const specifications = splitSecurityWords(securityText).flatMap(
    (word) => SPECIFICATION_WORD_PATTERN.exec(word)?.[1] ?? [],
  );
  return SUFFIX_BY_SPECIFICATION[specifications[specifications.length - 1] ?? ''] ?? null;
}

/**
 * Returns the text without spaces and with the name first, most probable reading first. Inter
 * prints the specification first, and a name can start or end like one (`ON SEMICONDU`, `COGNA ON`).
 */
function listCompactTexts(securityText: string): [string, ...string[]] {
  const text = splitSecurityWords(securityText).join(' ');
  const printedText = text.replace(/ /g, '');
  const swappedText = text.replace(LEADING_SPECIFICATION_PATTERN, '$2$1').replace(/ /g, '');
  return TRAILING_SPECIFICATION_PATTERN.test(text) ? [printedText, swappedText] : [swappedText];
}

function listQualifiedPrefixes(compactText: string): string[] {
  const prefixes: string[] = [];
  for (let length = compactText.length; length > 0; length -= 1) {
    const remainder = compactText.slice(length);
    if (QUALIFIERS_PATTERN.test(remainder)) prefixes.push(compactText.slice(0, length));
  }
  return prefixes;
}
