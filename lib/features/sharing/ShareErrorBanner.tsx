import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/lib/components/Banner';

export function ShareErrorBanner(): ReactElement {
  const { t } = useTranslation();
  return <ErrorBanner title={t('states.shareError')} />;
}
