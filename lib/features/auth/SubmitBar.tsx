import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import type { ApiErrorCode } from '@/lib/api/apiError';
import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';

import { RequestErrorBanner } from './RequestErrorBanner';

interface SubmitBarProps {
  label: string;
  isLoading: boolean;
  errorCode?: ApiErrorCode;
}

export function SubmitBar({ label, isLoading, errorCode }: SubmitBarProps): ReactElement {
  const { submitForm } = useFormikContext();
  return (
    <DockedBar hasDivider={false}>
      <RequestErrorBanner code={errorCode} />
      <Button label={label} isLoading={isLoading} onPress={() => void submitForm()} />
    </DockedBar>
  );
}
