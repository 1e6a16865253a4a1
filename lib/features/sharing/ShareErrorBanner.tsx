import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';

export function ShareErrorBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="loss" title={t('states.shareError')} />;
}
