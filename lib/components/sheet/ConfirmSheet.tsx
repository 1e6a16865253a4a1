import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { Text } from '@/lib/components/Text';

import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that it can show progress or an error. */
  onConfirm: () => void;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** Stays above the buttons while `children` scroll. */
  pinnedContent?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  isConfirmDisabled,
  pinnedContent,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <>
      {pinnedContent}
      <Button
        label={confirmLabel}
        variant="destructive"
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="ghost"
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={buttons}>
      {message ? <Text color="textSupporting">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
