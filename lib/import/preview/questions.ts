import { buildAssetClassDraft } from '@/lib/domain/position/positionDrafts';
import type { RecordDraft } from '@/lib/domain/records';

import type { SecurityContext } from './securities';
import type { Question } from './types';

export function selectUniqueQuestions(questions: readonly Question[]): Question[] {
  return [...new Map(questions.map((question) => [question.id, question])).values()];
}

export function selectUnansweredQuestions(questions: readonly Question[]): Question[] {
  return questions.filter((question) => question.answer === null);
}

/** Returns the instrument records that store the answers, so that no later import asks again. */
export function buildInstrumentDrafts(
  questions: readonly Question[],
  { records, answers, getAssetClass }: SecurityContext,
): RecordDraft<'instrument'>[] {
  const drafts = new Map<string, RecordDraft<'instrument'>>();
  for (const question of questions) {
    const ticker = question.type === 'assetClass' ? question.ticker : question.answer;
    if (ticker === null) continue;
    const assetClass = getAssetClass(ticker) ?? answers.assetClasses[ticker];
    if (assetClass === undefined) continue;

    const draft =
      drafts.get(ticker) ?? buildAssetClassDraft(records.instrument, ticker, assetClass);
    const addedNames = question.type === 'assetClass' ? [] : [question.id];
    const tradingNames = [...new Set([...draft.tradingNames, ...addedNames])];
    drafts.set(ticker, { ...draft, tradingNames });
  }
  return [...drafts.values()];
}
