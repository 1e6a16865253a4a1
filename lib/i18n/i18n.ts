// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatQuantity } from './formatNumber';
import type { Language, LanguageSetting } from './language';
import { enResources } from './locales/en/resources';
import { ptBrResources } from './locales/pt-BR/resources';
import { addPluralForms } from './pluralForms';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ptBrResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { 'pt-BR': addPluralForms(ptBrResources), en: enResources },
  lng: 'pt-BR',
  fallbackLng: 'pt-BR',
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text. Code that builds HTML escapes the translated string itself.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('quantity', formatQuantity);

export function resolveLanguage(setting: LanguageSetting): Language {
  if (setting !== 'system') return setting;
  return getLocales()[0]?.languageCode === 'pt' ? 'pt-BR' : 'en';
}
