import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { NumberedSteps } from '@/lib/components/NumberedSteps';
import { Segments } from '@/lib/components/Segments';
import { Sheet } from '@/lib/components/sheet/Sheet';
import type { PickableFileType } from '@/lib/services/types';

const FILE_TYPES = ['note', 'spreadsheet', 'export'] as const;
const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

interface FileGuideSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FileGuideSheet({ isOpen, onClose }: FileGuideSheetProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const [fileType, setFileType] = useState<PickableFileType>('note');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('guide.title')}
      footer={<Button label={t('common:actions.gotIt')} variant="secondary" onPress={onClose} />}
    >
      <Segments
        label={t('guide.fileType')}
        options={FILE_TYPES.map((value) => ({ value, label: t(`guide.${value}.label`) }))}
        value={fileType}
        onChange={setFileType}
      />
      <NumberedSteps steps={STEP_KEYS.map((key) => t(`guide.${fileType}.${key}`))} />
      <Banner title={t(`guide.${fileType}.tipTitle`)} message={t(`guide.${fileType}.tip`)} />
    </Sheet>
  );
}
