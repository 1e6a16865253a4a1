import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { Sheet } from '@/lib/components/sheet/Sheet';

import { PortfolioEditSheet, type PortfolioEdit } from './PortfolioEditSheet';
import { PortfolioList } from './PortfolioList';

interface PortfolioSelectorSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PortfolioSelectorSheet({
  isOpen,
  onClose,
}: PortfolioSelectorSheetProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const [edit, setEdit] = useState<PortfolioEdit | null>(null);

  function startEdit(nextEdit: PortfolioEdit): void {
    onClose();
    setEdit(nextEdit);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('selector.title')}
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t('name.createTitle')}
            onPress={() => startEdit({ editType: 'create' })}
          />
        }
      >
        <PortfolioList onEdit={startEdit} onSelected={onClose} />
      </Sheet>
      <PortfolioEditSheet edit={edit} onClose={() => setEdit(null)} />
    </>
  );
}
