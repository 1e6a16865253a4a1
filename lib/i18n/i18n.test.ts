import { getLocales } from 'expo-localization';

import { i18n, resolveLanguage } from './i18n';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  [0, '0 operações'],
  [1, '1 operação'],
  [1234, '1.234 operações'],
  [1_000_000, '1.000.000 operações'],
])('pluralizes a count of %d as "%s"', (count, expected) => {
  expect(i18n.t('tradeCount', { count })).toBe(expected);
});

it.each([
  ['pt', 'pt-BR'],
  ['es', 'en'],
])('resolves the device language %s to %s', (languageCode, expected) => {
  getLocales.mockReturnValue([{ languageCode }]);

  expect(resolveLanguage('system')).toBe(expected);
});

it('prefers the chosen language to the device language', () => {
  getLocales.mockReturnValue([{ languageCode: 'pt' }]);

  expect(resolveLanguage('en')).toBe('en');
});
