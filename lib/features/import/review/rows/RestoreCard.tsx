import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import type { RestorePreview } from '@/lib/import/preview/types';

import { CardHeader } from './CardHeader';

export function RestoreCard({ restore }: { restore: RestorePreview }): ReactElement {
  const { t } = useTranslation('import');
  const { restoredRecordCount, unchangedRecordCount, deletedRecordCount } = restore;
  return (
    <CardHeader
      icon="archive"
      title={t('restore.title')}
      reference={t('counts.records', { count: restoredRecordCount + unchangedRecordCount })}
    >
      <View>
        <LabelValueRow
          isCompact
          label={t('restore.restored')}
          value={formatQuantity(restoredRecordCount)}
        />
        <LabelValueRow
          isCompact
          label={t('restore.unchanged')}
          value={formatQuantity(unchangedRecordCount)}
        />
        {deletedRecordCount > 0 && (
          <LabelValueRow
            isCompact
            label={t('restore.deleted')}
            value={formatQuantity(deletedRecordCount)}
            valueColor="loss"
          />
        )}
      </View>
      {restoredRecordCount + deletedRecordCount > 0 && (
        <Banner
          tone="due"
          icon="alert-triangle"
          title={t('restore.warningTitle')}
          message={t('restore.warningMessage')}
        />
      )}
    </CardHeader>
  );
}
