import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { Screen } from '@/lib/components/Screen';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';

import { PortfolioEditSheet, type PortfolioEdit } from './PortfolioEditSheet';
import { PortfolioList } from './PortfolioList';

export function PortfoliosScreen(): ReactElement {
  const { t } = useTranslation('portfolio');
  const [edit, setEdit] = useState<PortfolioEdit | null>(null);
  const title = t('selector.title');
  return (
    <RecordsGate title={title}>
      <Screen
        header={<Header summary={{ title }} onBack={navigateBack} />}
        footer={
          <DockedBar>
            <Button
              icon="plus"
              label={t('name.createTitle')}
              onPress={() => setEdit({ editType: 'create' })}
            />
          </DockedBar>
        }
      >
        <LargeTitle title={title} subtitle={t('selector.explanation')} />
        <PortfolioList onEdit={setEdit} />
        <PortfolioEditSheet edit={edit} onClose={() => setEdit(null)} />
      </Screen>
    </RecordsGate>
  );
}
