import type { SyncRecord } from '@/lib/domain/records';
import { DEFAULT_PORTFOLIO_ID } from '@/lib/domain/records';
import { buildProposals } from '@/lib/import/proposals/buildProposals';
import type { ProposalEdits } from '@/lib/import/proposals/types';
import { readSheet } from '@/lib/import/sheets/readSheet';
import { buildRecordSet } from '@/test/builders';

import { buildMovementsSheet, type MovementRowInput } from './buildSheets';

export const PROPOSAL_IMPORT_ID = '00000000-0000-4000-8000-0000000000aa';

/** Returns the proposals of a generated Movimentação file for a user who has `records`. */
export async function proposeRows(
  rows: MovementRowInput[],
  records: SyncRecord[] = [],
  edits: ProposalEdits = {},
) {
  const sheet = await readSheet(buildMovementsSheet(rows, { format: 'csv' }));
  if (sheet.layout !== 'movements') {
    throw new Error(`Expected layout movements, got ${sheet.layout}`);
  }
  return buildProposals(sheet.movements, {
    records: buildRecordSet(records),
    importId: PROPOSAL_IMPORT_ID,
    portfolioId: DEFAULT_PORTFOLIO_ID,
    edits,
  });
}
