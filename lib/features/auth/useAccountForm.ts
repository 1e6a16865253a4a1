import isDeepEqual from 'fast-deep-equal';
import { useFormik, type FormikContextType, type FormikValues } from 'formik';
import type { Schema } from 'yup';

import type { ApiErrorCode } from '@/lib/api/apiError';
import type { AccountMutation } from '@/lib/auth/useAccountMutations';
import { playHaptic } from '@/lib/components/haptics';

interface AccountFormOptions<Values, Variables> {
  initialValues: Values;
  validationSchema: Schema;
  mutation: AccountMutation<Variables>;
  toVariables: (values: Values) => Variables;
  onSuccess?: (values: Values) => void;
}

interface AccountForm<Values> {
  form: FormikContextType<Values>;
  /** The last request's error, until the user changes a value that it was sent with. */
  errorCode: ApiErrorCode | undefined;
}

/** A Formik form that submits to an account mutation. */
export function useAccountForm<Values extends FormikValues, Variables>({
  initialValues,
  validationSchema,
  mutation,
  toVariables,
  onSuccess,
}: AccountFormOptions<Values, Variables>): AccountForm<Values> {
  const form = useFormik({
    initialValues,
    validationSchema,
    // `mutateAsync` also settles after this screen unmounts, which signing in causes.
    onSubmit: (values) =>
      mutation.mutateAsync(toVariables(values)).then(
        () => onSuccess?.(values),
        () => playHaptic('error'),
      ),
  });
  const isErrorCurrent = isDeepEqual(mutation.variables, toVariables(form.values));
  return { form, errorCode: isErrorCurrent ? mutation.error?.code : undefined };
}
