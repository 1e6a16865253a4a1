export type Language = 'pt-BR' | 'en';
export type LanguageSetting = Language | 'system';
