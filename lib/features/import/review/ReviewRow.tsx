import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/lib/components/TextLink';
import type { Question } from '@/lib/import/preview/types';
import type { Proposal } from '@/lib/import/proposals/types';

import type { ItemContent } from './itemTypes';
import { FailureBanner } from './rows/FailureBanner';
import { FileNameHeading, ReviewSectionHeading } from './rows/Headings';
import { NoteHeader, NoteTotals, SkippedLineRow } from './rows/NoteRows';
import { ProposalRow } from './rows/ProposalRow';
import { QuestionRow } from './rows/QuestionRow';
import { ReplacementRow } from './rows/ReplacementRow';
import { RestoreCard } from './rows/RestoreCard';
import { SheetHeader, SkippedSheetRow, SkipReasonRow } from './rows/SheetRows';
import { TradePreviewRow } from './rows/TradePreviewRow';
import type { AnswerActions } from './useReview';

interface ReviewRowProps {
  content: ItemContent;
  actions: AnswerActions;
  onToggleGroup: (groupKey: string) => void;
  onOpenQuestion: (question: Question) => void;
  onOpenProposal: (proposal: Proposal) => void;
}

export function ReviewRow({
  content,
  actions,
  onToggleGroup,
  onOpenQuestion,
  onOpenProposal,
}: ReviewRowProps): ReactElement {
  const { t } = useTranslation('import');
  switch (content.type) {
    case 'section':
      return <ReviewSectionHeading name={content.name} />;
    case 'failure':
      return <FailureBanner {...content} />;
    case 'question':
      return <QuestionRow {...content} actions={actions} onOpenSheet={onOpenQuestion} />;
    case 'replacement':
      return <ReplacementRow {...content} onChange={actions.setReplacement} />;
    case 'proposal':
      return (
        <ProposalRow
          proposal={content.proposal}
          onAcceptChange={(isAccepted) => actions.editProposal(content.proposal.id, { isAccepted })}
          onEdit={() => onOpenProposal(content.proposal)}
        />
      );
    case 'fileName':
      return <FileNameHeading {...content} />;
    case 'noteHeader':
      return <NoteHeader {...content} />;
    case 'noteTotals':
      return <NoteTotals {...content} />;
    case 'sheetHeader':
      return <SheetHeader {...content} />;
    case 'restore':
      return <RestoreCard {...content} />;
    case 'trade':
      return <TradePreviewRow {...content} />;
    case 'skippedLine':
      return <SkippedLineRow {...content} />;
    case 'skipReason':
      return <SkipReasonRow {...content} onToggle={() => onToggleGroup(content.groupKey)} />;
    case 'skippedRow':
      return <SkippedSheetRow {...content} />;
    case 'showMore':
      return (
        <TextLink
          isCentered
          label={t('review.showMore', { count: content.hiddenCount })}
          trailingIcon="chevron-down"
          onPress={() => onToggleGroup(content.groupKey)}
        />
      );
  }
}
