import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { useRecords } from '@/lib/records/useRecords';
import { useSelectedPortfolio } from '@/lib/records/useSelectedPortfolio';

import { ChooseStep } from './choose/ChooseStep';
import { DoneStep } from './done/DoneStep';
import { PasswordSheet } from './read/PasswordSheet';
import { ReadStep } from './read/ReadStep';
import { ReviewStep } from './review/ReviewStep';
import { useImportFlow } from './useImportFlow';

function ImportFlow(): ReactElement {
  const flow = useImportFlow();
  const selectedPortfolio = useSelectedPortfolio();
  const [portfolioId, setPortfolioId] = useState(selectedPortfolio.id);
  const portfolio =
    useRecords().portfolio.find(({ id }) => id === portfolioId) ?? selectedPortfolio;
  const { step } = flow;

  return (
    <>
      {step.name === 'choose' && (
        <ChooseStep
          portfolio={portfolio}
          onPortfolioChange={setPortfolioId}
          onPickFiles={flow.pickFiles}
        />
      )}
      {step.name === 'read' && (
        <ReadStep fileNames={step.fileNames} progress={step.progress} onCancel={flow.restart} />
      )}
      {step.name === 'review' && (
        <ReviewStep
          key={step.pick.importId}
          pick={step.pick}
          portfolio={portfolio}
          onPickAgain={() => flow.pickFiles(step.pick.fileType)}
          onCancel={flow.restart}
          onSaved={flow.showResult}
        />
      )}
      {step.name === 'done' && <DoneStep result={step.result} onRestart={flow.restart} />}
      <PasswordSheet
        prompt={step.name === 'read' ? step.passwordPrompt : null}
        onCancelImport={flow.restart}
      />
    </>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('import');
  return (
    <RecordsGate title={t('title')}>
      <ImportFlow />
    </RecordsGate>
  );
}
