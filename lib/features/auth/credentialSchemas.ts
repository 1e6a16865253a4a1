import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/lib/api/types';

const MAX_EMAIL_LENGTH = 254;

export function createEmailSchema(t: TFunction<'auth'>): StringSchema<string> {
  return string()
    .required(t('email.required'))
    .email(t('email.invalid'))
    .max(MAX_EMAIL_LENGTH, t('email.invalid'));
}

export function createNewPasswordSchema(t: TFunction<'auth'>): StringSchema<string> {
  const tooShortMessage = t('password.tooShort', { limit: MIN_PASSWORD_LENGTH });
  return string()
    .required(tooShortMessage)
    .min(MIN_PASSWORD_LENGTH, tooShortMessage)
    .max(MAX_PASSWORD_LENGTH, t('password.tooLong', { limit: MAX_PASSWORD_LENGTH }));
}
