import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { EmptyState } from '@/lib/components/EmptyState';
import { SlipDrawing } from '@/lib/components/SlipDrawing';

import { getNewTradeHref, IMPORT_PATH } from './routes';

export function FirstTradeButtons(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t('actions.import')} onPress={() => router.push(IMPORT_PATH)} />
      <Button
        label={t('actions.addTrade')}
        variant="secondary"
        onPress={() => router.push(getNewTradeHref())}
      />
    </>
  );
}

interface NoTradesStateProps {
  title?: string;
  message?: string;
  /** Further actions, under Import and Add trade. */
  children?: ReactNode;
}

export function NoTradesState({ title, message, children }: NoTradesStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing={<SlipDrawing />}
      title={title ?? t('states.noTradesTitle')}
      message={message ?? t('states.noTradesMessage')}
    >
      <FirstTradeButtons />
      {children}
    </EmptyState>
  );
}
