import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveErrorBanner } from '@/lib/components/Banner';
import { Button, type ButtonProps } from '@/lib/components/Button';
import type { SaveStatus } from '@/lib/records/useSaveStatus';

interface SaveButtonProps extends Omit<ButtonProps, 'label' | 'isLoading'> {
  status: SaveStatus;
  label?: string;
}

/** Shows a spinner while `status` is `saving`, and the error banner above it when `failed`. */
export function SaveButton({ status, label, ...buttonProps }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {status === 'failed' && <SaveErrorBanner />}
      <Button {...buttonProps} label={label ?? t('actions.save')} isLoading={status === 'saving'} />
    </>
  );
}
