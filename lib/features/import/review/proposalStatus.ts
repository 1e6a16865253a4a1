import type { ImportPreview } from '@/lib/import/preview/types';
import type { Proposal } from '@/lib/import/proposals/types';

/** An unresolved proposal lacks a value or cannot apply, so it cannot be accepted until edited. */
export function isUnresolvedProposal({ missingFields, refusal }: Proposal): boolean {
  return missingFields.length > 0 || refusal !== null;
}

export function listNewProposals({ files }: ImportPreview): Proposal[] {
  return files.flatMap((file) => file.proposals).filter((proposal) => !proposal.isDuplicate);
}

export function countUnresolvedProposals(preview: ImportPreview): number {
  return listNewProposals(preview).filter(isUnresolvedProposal).length;
}
