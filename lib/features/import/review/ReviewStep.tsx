import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/lib/components/Header';
import { ListScreen } from '@/lib/components/ListScreen';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import type { Portfolio } from '@/lib/domain/records';
import { DiscardGuard } from '@/lib/features/shell/DiscardGuard';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import type { Question } from '@/lib/import/preview/types';
import type { Proposal } from '@/lib/import/proposals/types';

import { CardSegment } from '../CardSegment';
import type { ImportResult, ParsedPick } from '../types';
import { buildReviewItems } from './buildReviewItems';
import type { ExpandedKeys, ReviewItem } from './itemTypes';
import { ReviewFooter } from './ReviewFooter';
import { ReviewRow } from './ReviewRow';
import { getReviewStatus } from './reviewStatus';
import { ReviewSummary } from './ReviewSummary';
import { ProposalSheet } from './sheets/ProposalSheet';
import { QuestionSheets } from './sheets/QuestionSheets';
import { useReview } from './useReview';

interface ReviewStepProps {
  pick: ParsedPick;
  portfolio: Portfolio;
  onPickAgain: () => void;
  onCancel: () => void;
  onSaved: (result: ImportResult) => void;
}

function toggleKey(keys: ExpandedKeys, key: string): ExpandedKeys {
  const nextKeys = new Set(keys);
  if (!nextKeys.delete(key)) nextKeys.add(key);
  return nextKeys;
}

export function ReviewStep({
  pick,
  portfolio,
  onPickAgain,
  onCancel,
  onSaved,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const getPortfolioName = usePortfolioName();
  const review = useReview(pick, portfolio.id, onSaved);
  const { preview, actions, hasAnswers, saveStatus } = review;
  const [expandedKeys, setExpandedKeys] = useState<ExpandedKeys>(new Set());
  const [openQuestion, setOpenQuestion] = useState<Question | null>(null);
  const [openProposal, setOpenProposal] = useState<Proposal | null>(null);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const items = useMemo(() => buildReviewItems(preview, expandedKeys), [expandedKeys, preview]);
  const status = getReviewStatus(preview);

  function requestCancel(): void {
    if (saveStatus === 'saving') return;
    if (hasAnswers) setIsDiscardOpen(true);
    else onCancel();
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    const row = (
      <ReviewRow
        content={item.content}
        actions={actions}
        onToggleGroup={(groupKey) => setExpandedKeys((keys) => toggleKey(keys, groupKey))}
        onOpenQuestion={setOpenQuestion}
        onOpenProposal={setOpenProposal}
      />
    );
    return item.cardEdges ? <CardSegment {...item.cardEdges}>{row}</CardSegment> : row;
  }

  return (
    <>
      <ListScreen
        header={<Header title={t('review.title')} onBack={requestCancel} />}
        footer={
          <ReviewFooter
            preview={preview}
            status={status}
            saveStatus={saveStatus}
            onConfirm={review.confirmImport}
            onCancel={requestCancel}
            onPickAgain={onPickAgain}
          />
        }
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.content.type}
        ListHeaderComponent={
          <ReviewSummary
            preview={preview}
            status={status}
            portfolioName={getPortfolioName(portfolio)}
          />
        }
        renderItem={renderItem}
      />
      <QuestionSheets
        question={openQuestion}
        actions={actions}
        onClose={() => setOpenQuestion(null)}
      />
      <ProposalSheet
        proposal={openProposal}
        onEdit={actions.editProposal}
        onClose={() => setOpenProposal(null)}
      />
      <ConfirmSheet
        isOpen={isDiscardOpen}
        title={t('review.discardTitle')}
        message={t('review.discardMessage')}
        confirmLabel={t('common:actions.discard')}
        cancelLabel={t('review.keepReviewing')}
        onConfirm={onCancel}
        onClose={() => setIsDiscardOpen(false)}
      />
      <DiscardGuard hasUnsavedChanges={hasAnswers} />
    </>
  );
}
