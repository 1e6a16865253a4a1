import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { object, string } from 'yup';

import { useRegister, useSignIn } from '@/lib/auth/useAccountMutations';
import { useSession } from '@/lib/auth/useSession';
import { Banner } from '@/lib/components/Banner';
import { Header } from '@/lib/components/Header';
import { Logo } from '@/lib/components/Logo';
import { Screen } from '@/lib/components/Screen';
import { Segments } from '@/lib/components/Segments';
import { TextLink } from '@/lib/components/TextLink';
import { RESET_PASSWORD_PATH } from '@/lib/features/shell/routes';
import { spacing } from '@/lib/theme/metrics';

import { EmailField, PasswordField } from './CredentialFields';
import { createEmailSchema, createNewPasswordSchema } from './credentialSchemas';
import { SubmitBar } from './SubmitBar';
import { useAccountForm } from './useAccountForm';
import { Welcome } from './Welcome';

const MODES = ['signIn', 'register'] as const;
type Mode = (typeof MODES)[number];

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { expiredEmail } = useSession();
  const passwordRef = useRef<TextInput>(null);
  const [mode, setMode] = useState<Mode>('signIn');
  const isRegistering = mode === 'register';
  const mutations = { signIn: useSignIn(), register: useRegister() };
  const mutation = mutations[mode];

  const { form, errorCode } = useAccountForm({
    initialValues: { email: expiredEmail ?? '', password: '' },
    validationSchema: object({
      email: createEmailSchema(t),
      password: isRegistering
        ? createNewPasswordSchema(t)
        : string().required(t('password.required')),
    }),
    mutation,
    toVariables: (credentials) => credentials,
  });

  function changeMode(nextMode: Mode): void {
    if (mutation.isPending) return;
    mutation.reset();
    form.setFormikState((state) => ({ ...state, errors: {}, touched: {}, submitCount: 0 }));
    setMode(nextMode);
  }

  function openPasswordReset(): void {
    router.push({ pathname: RESET_PASSWORD_PATH, params: { email: form.values.email } });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={<Header leading={<Logo hasName />} />}
        footer={
          <SubmitBar
            label={t(`modes.${mode}`)}
            isLoading={mutation.isPending}
            errorCode={errorCode}
          />
        }
        contentStyle={styles.content}
      >
        <Welcome />
        {expiredEmail !== null && (
          <Banner tone="due" title={t('expired.title')} message={t('expired.message')} />
        )}
        <Segments
          label={t('modes.label')}
          options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
        <EmailField
          error={errorCode === 'accountExists' ? t('errors.accountExists') : undefined}
          isDisabled={mutation.isPending}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        {errorCode === 'accountExists' && (
          <TextLink
            label={t('errors.signInInstead')}
            trailingIcon="arrow-right"
            onPress={() => changeMode('signIn')}
          />
        )}
        <PasswordField
          ref={passwordRef}
          isNew={isRegistering}
          error={errorCode === 'wrongCredentials' ? t('errors.wrongCredentials') : undefined}
          isDisabled={mutation.isPending}
          onSubmitEditing={() => void form.submitForm()}
        />
        {!isRegistering && (
          <TextLink
            label={t('password.forgot')}
            isDisabled={mutation.isPending}
            onPress={openPasswordReset}
          />
        )}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
