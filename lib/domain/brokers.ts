import { removeAccents } from './accents';

export interface Broker {
  /** A slug of at most 64 characters. Records store it, so an id never changes. */
  id: string;
  name: string;
}

interface KnownBroker extends Broker {
  /** Slugs, besides the id, that a printed name of this broker starts with. */
  aliases?: readonly string[];
  cnpjs?: readonly string[];
}

const MAX_BROKER_ID_LENGTH = 64;

const KNOWN_BROKERS: readonly KnownBroker[] = [
  // A lenient decode of a Windows-1252 file loses the accented first letter.
  { id: 'agora', name: 'Ágora', aliases: ['gora'], cnpjs: ['74014747000135'] },
  { id: 'ativa', name: 'Ativa' },
  { id: 'banrisul', name: 'Banrisul' },
  { id: 'bb', name: 'BB', aliases: ['banco-do-brasil'], cnpjs: ['24933830000130'] },
  { id: 'bradesco', name: 'Bradesco' },
  { id: 'btg', name: 'BTG Pactual', cnpjs: ['43815158000122'] },
  { id: 'c6', name: 'C6' },
  { id: 'caixa', name: 'Caixa' },
  { id: 'clear', name: 'Clear', cnpjs: ['02332886001178', '15107963000166'] },
  { id: 'cm-capital', name: 'CM Capital' },
  { id: 'genial', name: 'Genial' },
  { id: 'guide', name: 'Guide' },
  { id: 'inter', name: 'Inter', cnpjs: ['18945670000146'] },
  { id: 'itau', name: 'Itaú', aliases: ['ita', 'ion'] },
  { id: 'mirae', name: 'Mirae Asset' },
  { id: 'modal', name: 'Modal', aliases: ['modalmais'] },
  { id: 'necton', name: 'Necton' },
  { id: 'nova-futura', name: 'Nova Futura' },
  {
    id: 'nubank',
    name: 'Nubank',
    aliases: ['nu', 'nuinvest', 'easynvest'],
    cnpjs: ['62169875000179'],
  },
  { id: 'orama', name: 'Órama', aliases: ['rama'] },
  { id: 'rico', name: 'Rico', cnpjs: ['02332886001682', '13434335000160'] },
  { id: 'safra', name: 'Safra', aliases: ['j-safra'] },
  { id: 'santander', name: 'Santander' },
  { id: 'terra', name: 'Terra' },
  { id: 'toro', name: 'Toro' },
  { id: 'warren', name: 'Warren' },
  { id: 'xp', name: 'XP', cnpjs: ['02332886000104'] },
];

/**
 * Words of a legal form, which notes spell out and B3's spreadsheets abbreviate, and the numeric
 * code that InfoCEI puts first. Accented letters are optional because a lenient decode loses them.
 */
const LEGAL_FORM_PATTERNS = [
  /^(banco|bco|corretora|corret|corr|distribuidora|distrib|invest|investimentos?)$/,
  /^(de|e|ca?mbio|ti?tulos|valores|mobilia?rios)$/,
  /^(c?[cd]t?vmc?|cct|ctv|cvc?|sa|ltda|\d+)$/,
];

/** In alphabetical order. */
export const BROKERS: readonly Broker[] = KNOWN_BROKERS.map(toBroker);

/** Accepts `cnpj` with or without punctuation. */
function findBrokerByCnpj(cnpj: string): Broker | null {
  const digits = cnpj.replace(/\D/g, '');
  const broker = KNOWN_BROKERS.find(({ cnpjs }) => cnpjs?.includes(digits));
  return broker ? toBroker(broker) : null;
}

/** Returns the known broker that a note's or a spreadsheet's `printedName` refers to. */
function findBrokerByName(printedName: string): Broker | null {
  const words = splitWords(printedName);
  const slugs = [words.join('-'), selectBrandWords(words).join('-')];
  const broker = KNOWN_BROKERS.find(({ id, aliases = [] }) =>
    [id, ...aliases].some((prefix) => slugs.some((slug) => `${slug}-`.startsWith(`${prefix}-`))),
  );
  return broker ? toBroker(broker) : null;
}

/**
 * Returns the known broker for `cnpj` or `printedName`. An unknown broker's id is its name without
 * the legal form, because spreadsheets print no CNPJ and must give the same id as notes.
 * Returns null when both are blank.
 */
export function resolveBroker(printedName: string, cnpj: string | null = null): Broker | null {
  const knownBroker = findBrokerByCnpj(cnpj ?? '') ?? findBrokerByName(printedName);
  if (knownBroker) return knownBroker;

  const brandSlug = selectBrandWords(splitWords(printedName)).join('-');
  if (brandSlug) return { id: truncateSlug(brandSlug), name: printedName.trim() };

  const cnpjSlug = splitWords(cnpj ?? '').join('');
  return cnpjSlug ? { id: truncateSlug(`cnpj-${cnpjSlug}`), name: `CNPJ ${cnpj}` } : null;
}

/** An unknown broker's name is derived from `brokerId`, since trades store only the id. */
export function getBrokerName(brokerId: string): string {
  const knownBroker = KNOWN_BROKERS.find(({ id }) => id === brokerId);
  return knownBroker?.name ?? brokerId.replace(/-/g, ' ').toUpperCase();
}

function toBroker({ id, name }: KnownBroker): Broker {
  return { id, name };
}

function truncateSlug(slug: string): string {
  return slug.slice(0, MAX_BROKER_ID_LENGTH).replace(/-$/, '');
}

function splitWords(name: string): string[] {
  const asciiName = removeAccents(name)
    .replace(/\ufffd/g, '')
    .toLowerCase()
    .replace(/\bs\s?[./]\s?a\b/g, 'sa')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1');
  return asciiName.match(/[a-z0-9]+/g) ?? [];
}

/** Returns the first run of words outside the legal form, or all `words` when there is none. */
function selectBrandWords(words: readonly string[]): readonly string[] {
  const startIndex = words.findIndex((word) => !isLegalFormWord(word));
  if (startIndex < 0) return words;
  const remainingWords = words.slice(startIndex);
  const endIndex = remainingWords.findIndex(isLegalFormWord);
  return endIndex < 0 ? remainingWords : remainingWords.slice(0, endIndex);
}

function isLegalFormWord(word: string): boolean {
  return LEGAL_FORM_PATTERNS.some((pattern) => pattern.test(word));
}
