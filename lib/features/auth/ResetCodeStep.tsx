import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useConfirmReset, useRequestReset } from '@/lib/auth/useAccountMutations';
import { FormTextField } from '@/lib/components/fields/FormFields';
import { useToast } from '@/lib/components/OverlayProvider';
import { TextLink } from '@/lib/components/TextLink';

import { PasswordField } from './CredentialFields';
import { createNewPasswordSchema } from './credentialSchemas';
import { ResetStepScreen } from './ResetStepScreen';
import { SubmitBar } from './SubmitBar';
import { useAccountForm } from './useAccountForm';

const CODE_LENGTH = 6;

/** Accepts a pasted code with spaces or punctuation, which `maxLength` would truncate. */
function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface ResetCodeStepProps {
  email: string;
  onBack: () => void;
}

export function ResetCodeStep({ email, onBack }: ResetCodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { showToast } = useToast();
  const confirmation = useConfirmReset();
  const codeRequest = useRequestReset();
  const incompleteMessage = t('reset.codeIncomplete', { length: CODE_LENGTH });

  const { form, errorCode } = useAccountForm({
    initialValues: { code: '', password: '' },
    validationSchema: object({
      code: string().required(incompleteMessage).length(CODE_LENGTH, incompleteMessage),
      password: createNewPasswordSchema(t),
    }),
    mutation: confirmation,
    toVariables: (values) => ({ ...values, email }),
    onSuccess: () => showToast(t('reset.done')),
  });

  function resendCode(): void {
    confirmation.reset();
    codeRequest.mutate(email, { onSuccess: () => showToast(t('reset.resent')) });
  }

  return (
    <FormikProvider value={form}>
      <ResetStepScreen
        step={2}
        title={t('reset.codeTitle')}
        lead={t('reset.codeLead', { email })}
        onBack={onBack}
        footer={
          <SubmitBar
            label={t('reset.confirm')}
            isLoading={confirmation.isPending}
            errorCode={confirmation.isIdle ? codeRequest.error?.code : errorCode}
          />
        }
      >
        <FormTextField
          name="code"
          label={t('reset.code')}
          variant="monoStrong"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          transformText={extractCode}
          error={errorCode === 'invalidCode' ? t('errors.invalidCode') : undefined}
          isDisabled={confirmation.isPending}
        />
        <PasswordField
          isNew
          label={t('password.newLabel')}
          isDisabled={confirmation.isPending}
          onSubmitEditing={() => void form.submitForm()}
        />
        <TextLink
          label={t('reset.resend')}
          isDisabled={codeRequest.isPending || confirmation.isPending}
          onPress={resendCode}
        />
      </ResetStepScreen>
    </FormikProvider>
  );
}
