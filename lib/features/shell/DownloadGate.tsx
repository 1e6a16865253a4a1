import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';
import { useRecordsStatus } from '@/lib/records/useRecordsStatus';

/**
 * Withholds controls whose save depends on the stored records, until the first download has
 * finished. An earlier save would be the later write and replace the server's version.
 */
export function DownloadGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const { isIncomplete, retry } = useRecordsStatus();
  if (!isIncomplete) return <>{children}</>;

  return (
    <Banner
      tone="due"
      icon="download-cloud"
      title={t('downloadRequired.title')}
      message={t('downloadRequired.message')}
      action={{ label: t('common:actions.retry'), onPress: retry }}
    />
  );
}
