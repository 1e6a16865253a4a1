import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveErrorBanner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { Text } from '@/lib/components/Text';
import type { ImportPreview } from '@/lib/import/preview/types';
import type { SaveStatus } from '@/lib/records/useSaveStatus';

import type { ReviewStatus } from './reviewStatus';

interface ReviewFooterProps {
  preview: ImportPreview;
  status: ReviewStatus;
  saveStatus: SaveStatus;
  onConfirm: () => void;
  onCancel: () => void;
  onPickAgain: () => void;
}

export function ReviewFooter({
  preview,
  status,
  saveStatus,
  onConfirm,
  onCancel,
  onPickAgain,
}: ReviewFooterProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const canSave = preview.drafts.length > 0;
  const blockedFiles = preview.files.filter((file) => file.unansweredQuestions.length > 0);
  return (
    <DockedBar>
      {saveStatus === 'failed' && <SaveErrorBanner />}
      {canSave && blockedFiles.length > 0 && (
        <Text variant="caption" color="due" align="center">
          {t('review.blockedFiles', { count: blockedFiles.length })}
        </Text>
      )}
      {'count' in status ? (
        <Button
          label={t(`review.confirm.${status.kind}`, { count: status.count })}
          isDisabled={!canSave}
          isLoading={saveStatus === 'saving'}
          onPress={onConfirm}
        />
      ) : (
        <Button label={t('review.pickAgain')} onPress={onPickAgain} />
      )}
      <Button isCompact variant="ghost" label={t('common:actions.cancel')} onPress={onCancel} />
    </DockedBar>
  );
}
