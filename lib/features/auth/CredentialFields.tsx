import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@/lib/api/types';
import { FormTextField } from '@/lib/components/fields/FormFields';
import type { TextFieldProps } from '@/lib/components/fields/TextField';

type CredentialFieldProps = Partial<Omit<TextFieldProps, 'value' | 'onChange' | 'onBlur'>>;

export function EmailField(props: CredentialFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="email"
      label={t('email.label')}
      placeholder={t('email.placeholder')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS pairs a saved password only with a `username` field.
      textContentType="username"
      // Keyboards append a space to an accepted suggestion.
      transformText={(text) => text.trim()}
      {...props}
    />
  );
}

export function PasswordField({
  isNew,
  ...props
}: CredentialFieldProps & { isNew: boolean }): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="password"
      label={t('password.label')}
      hint={isNew ? t('password.rule', { limit: MIN_PASSWORD_LENGTH }) : undefined}
      isPassword
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      {...props}
    />
  );
}
