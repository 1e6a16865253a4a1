import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/lib/components/sheet/Sheet';
import type { Portfolio } from '@/lib/domain/records';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';

import { PortfolioDeletionForm } from './PortfolioDeletionForm';
import { PortfolioNameForm } from './PortfolioNameForm';

export type PortfolioEdit =
  { editType: 'create' } | { editType: 'rename' | 'delete'; portfolio: Portfolio };

interface PortfolioEditSheetProps {
  /** Null closes the sheet. */
  edit: PortfolioEdit | null;
  onClose: () => void;
}

export function PortfolioEditSheet({ edit, onClose }: PortfolioEditSheetProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const getPortfolioName = usePortfolioName();
  const deletedPortfolio = edit?.editType === 'delete' ? edit.portfolio : null;
  const renamedPortfolio = edit?.editType === 'rename' ? edit.portfolio : null;
  const title = deletedPortfolio
    ? t('deletion.title', { name: getPortfolioName(deletedPortfolio) })
    : t(renamedPortfolio ? 'name.renameTitle' : 'name.createTitle');
  return (
    <Sheet isOpen={edit !== null} onClose={onClose} title={title}>
      {deletedPortfolio ? (
        <PortfolioDeletionForm portfolio={deletedPortfolio} onClose={onClose} />
      ) : (
        <PortfolioNameForm portfolio={renamedPortfolio} onClose={onClose} />
      )}
    </Sheet>
  );
}
