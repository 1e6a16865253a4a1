import type { ImportPreview } from '@/lib/import/preview/types';
import type { Proposal } from '@/lib/import/proposals/types';

import { buildFileItems } from './fileItems';
import { collapseRows, createCard, createItems } from './itemGroups';
import type { ExpandedKeys, ItemContent, ReviewItem, SectionName } from './itemTypes';

const COLLAPSED_FAILURE_COUNT = 3;

function addHeading(name: SectionName, items: ReviewItem[]): ReviewItem[] {
  if (items.length === 0) return [];
  return createItems(`section/${name}`, [{ type: 'section', name }]).concat(items);
}

function toProposalRows(proposals: readonly Proposal[]): ItemContent[] {
  return proposals.map((proposal) => ({ type: 'proposal', proposal }));
}

/** Flattens `preview` for one virtualized list. Items that need an answer come first. */
export function buildReviewItems(preview: ImportPreview, expandedKeys: ExpandedKeys): ReviewItem[] {
  const { files } = preview;
  const failures = files.flatMap((file) =>
    file.failures.map((failure): ItemContent => ({
      type: 'failure',
      fileName: file.name,
      failure,
    })),
  );
  const questions = preview.questions.map((question): ItemContent => ({
    type: 'question',
    question,
  }));
  const replacements = files
    .flatMap((file) => file.notes)
    .flatMap((note) => note.replacements)
    .map((replacement): ItemContent => ({ type: 'replacement', replacement }));
  const proposals = files.flatMap((file) => file.proposals);
  const events = toProposalRows(proposals.filter(({ draft }) => draft.recordType !== 'income'));
  const incomes = toProposalRows(proposals.filter(({ draft }) => draft.recordType === 'income'));

  const createCollapsedCard = (name: SectionName, rows: ItemContent[]): ReviewItem[] =>
    createCard(name, collapseRows(name, rows, expandedKeys));

  return [
    createItems(
      'failures',
      collapseRows('failures', failures, expandedKeys, COLLAPSED_FAILURE_COUNT),
    ),
    addHeading('questions', createCard('questions', questions)),
    addHeading('replacements', createCollapsedCard('replacements', replacements)),
    addHeading('events', createCard('events', events)),
    addHeading('incomes', createCollapsedCard('incomes', incomes)),
    addHeading(
      'files',
      files.flatMap((file, fileIndex) => buildFileItems(file, fileIndex, expandedKeys)),
    ),
  ].flat();
}
