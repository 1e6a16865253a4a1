import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useRequestReset } from '@/lib/auth/useAccountMutations';
import { SIGN_IN_PATH } from '@/lib/features/shell/routes';

import { EmailField } from './CredentialFields';
import { createEmailSchema } from './credentialSchemas';
import { ResetStepScreen } from './ResetStepScreen';
import { SubmitBar } from './SubmitBar';
import { useAccountForm } from './useAccountForm';

interface ResetEmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetEmailStep({ initialEmail, onCodeSent }: ResetEmailStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const mutation = useRequestReset();
  const { form, errorCode } = useAccountForm({
    initialValues: { email: initialEmail },
    validationSchema: object({ email: createEmailSchema(t) }),
    mutation,
    toVariables: ({ email }) => email,
    onSuccess: ({ email }) => onCodeSent(email),
  });

  return (
    <FormikProvider value={form}>
      <ResetStepScreen
        step={1}
        title={t('reset.emailTitle')}
        lead={t('reset.emailLead')}
        onBack={() => router.dismissTo(SIGN_IN_PATH)}
        footer={
          <SubmitBar label={t('reset.send')} isLoading={mutation.isPending} errorCode={errorCode} />
        }
      >
        <EmailField
          autoFocus
          isDisabled={mutation.isPending}
          enterKeyHint="send"
          onSubmitEditing={() => void form.submitForm()}
        />
      </ResetStepScreen>
    </FormikProvider>
  );
}
