import { useMemo, useState } from 'react';

import type { AssetClass } from '@/lib/domain/records';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { buildPreview } from '@/lib/import/preview/buildPreview';
import { NO_ANSWERS, type ImportAnswers, type ImportPreview } from '@/lib/import/preview/types';
import type { ProposalEdit } from '@/lib/import/proposals/types';
import { useCalculation } from '@/lib/records/useCalculation';
import type { SaveStatus } from '@/lib/records/useSaveStatus';

import type { ImportResult, ParsedPick } from '../types';

export interface AnswerActions {
  setTicker(questionId: string, ticker: string): void;
  setAssetClass(ticker: string, assetClass: AssetClass): void;
  setReplacement(manualTradeId: string, isEnabled: boolean): void;
  editProposal(proposalId: string, edit: ProposalEdit): void;
}

interface Review {
  preview: ImportPreview;
  hasAnswers: boolean;
  actions: AnswerActions;
  saveStatus: SaveStatus;
  confirmImport(): void;
}

function createAnswerActions(
  updateAnswers: (getChanges: (answers: ImportAnswers) => Partial<ImportAnswers>) => void,
): AnswerActions {
  return {
    setTicker: (questionId, ticker) =>
      updateAnswers(({ tickers }) => ({ tickers: { ...tickers, [questionId]: ticker } })),
    setAssetClass: (ticker, assetClass) =>
      updateAnswers(({ assetClasses }) => ({
        assetClasses: { ...assetClasses, [ticker]: assetClass },
      })),
    setReplacement: (manualTradeId, isEnabled) =>
      updateAnswers(({ keptTradeIds }) => {
        const otherIds = keptTradeIds.filter((id) => id !== manualTradeId);
        return { keptTradeIds: isEnabled ? otherIds : [...otherIds, manualTradeId] };
      }),
    editProposal: (proposalId, edit) =>
      updateAnswers(({ proposalEdits }) => ({
        proposalEdits: {
          ...proposalEdits,
          [proposalId]: { ...proposalEdits[proposalId], ...edit },
        },
      })),
  };
}

export function useReview(
  { files, importId, tickerResolver }: ParsedPick,
  portfolioId: string,
  onSaved: (result: ImportResult) => void,
): Review {
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const { status, saveDrafts } = useSaveAction();
  const calculation = useCalculation();
  // The save changes the live records, against which every trade would show as a duplicate.
  const [confirmedRecords, setConfirmedRecords] = useState(calculation.records);
  const isConfirmed = status === 'saving' || status === 'saved';
  const records = isConfirmed ? confirmedRecords : calculation.records;

  const preview = useMemo(
    () => buildPreview(files, { records, portfolioId, importId, tickerResolver, answers }),
    [answers, files, importId, portfolioId, records, tickerResolver],
  );

  const actions = createAnswerActions((getChanges) => {
    if (!isConfirmed) setAnswers((previous) => ({ ...previous, ...getChanges(previous) }));
  });

  async function confirmImport(): Promise<void> {
    setConfirmedRecords(records);
    const isSaved = await saveDrafts(preview.drafts);
    if (isSaved) onSaved({ preview, portfolioId, ledgerBefore: calculation.ledger });
  }

  return {
    preview,
    hasAnswers: answers !== NO_ANSWERS,
    actions,
    saveStatus: status,
    confirmImport: () => void confirmImport(),
  };
}
