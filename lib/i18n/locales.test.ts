import { enResources } from './locales/en/resources';
import { ptBrResources } from './locales/pt-BR/resources';

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listKeys(strings) {
  return flattenStrings(strings)
    .map(([key]) => key)
    .sort();
}

it.each(Object.keys(ptBrResources))('has the same %s keys in both locales', (namespace) => {
  expect(listKeys(enResources[namespace])).toEqual(listKeys(ptBrResources[namespace]));
});

it('has no empty string', () => {
  const entries = flattenStrings({ ptBrResources, enResources });

  expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
});
