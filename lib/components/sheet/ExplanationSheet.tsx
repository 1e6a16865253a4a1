import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { Card } from '@/lib/components/Card';
import { Text } from '@/lib/components/Text';

import { Sheet, type SheetProps } from './Sheet';

interface ExplanationSheetProps extends Omit<SheetProps, 'footer'> {
  technicalName?: string;
  message: string;
  formula?: string;
}

export function ExplanationSheet({
  technicalName,
  message,
  formula,
  children,
  ...sheetProps
}: ExplanationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button label={t('actions.gotIt')} variant="secondary" onPress={sheetProps.onClose} />
      }
    >
      {technicalName ? (
        <Text variant="overline" color="textSubtle">
          {technicalName}
        </Text>
      ) : null}
      <Text color="textSupporting">{message}</Text>
      {formula ? (
        <Card variant="filled">
          <Text variant="mono">{formula}</Text>
        </Card>
      ) : null}
      {children}
    </Sheet>
  );
}
