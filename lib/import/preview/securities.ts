import type { IsoDate } from '@/lib/domain/dates';
import type { AssetClassResolver } from '@/lib/domain/instruments/assetClass';
import { isValidTicker, normalizeTicker } from '@/lib/domain/instruments/ticker';
import {
  getExercisedOptionTicker,
  type TickerResolution,
} from '@/lib/domain/instruments/tickerResolver';

import type { PreviewContext, Question, TickerQuestion } from './types';

export interface SecurityContext extends PreviewContext {
  getAssetClass: AssetClassResolver;
}

export interface Security {
  /** `null` until the user answers. */
  ticker: string | null;
  exercisedTicker: string | null;
  /** Answered ones included. */
  questions: Question[];
}

export function resolveTicker(ticker: string, context: SecurityContext): Security {
  if (context.getAssetClass(ticker) !== null)
    return { ticker, exercisedTicker: null, questions: [] };
  const answer = context.answers.assetClasses[ticker] ?? null;
  const question: Question = { type: 'assetClass', id: `assetClass:${ticker}`, ticker, answer };
  return { ticker, exercisedTicker: null, questions: [question] };
}

export function resolveName(
  securityText: string,
  date: IsoDate,
  context: SecurityContext,
): Security {
  const resolution = context.tickerResolver.resolveSecurity(securityText, date);
  const questionType = resolution.status === 'ambiguous' ? 'ambiguousName' : 'unknownName';
  return applyAnswer(resolution, { type: questionType, securityText }, context);
}

/** An exercise that names no option is an ordinary trade in the printed security. */
export function resolveExercise(
  securityText: string,
  date: IsoDate,
  context: SecurityContext,
): Security {
  const exercisedTicker = getExercisedOptionTicker(securityText);
  if (exercisedTicker === null) return resolveName(securityText, date, context);
  const resolution = context.tickerResolver.resolveExercisedStock(securityText);
  const stock = applyAnswer(resolution, { type: 'exerciseStock', securityText }, context);
  return { ...stock, exercisedTicker };
}

function applyAnswer(
  resolution: TickerResolution,
  subject: Pick<TickerQuestion, 'type' | 'securityText'>,
  context: SecurityContext,
): Security {
  if (resolution.status === 'resolved') return resolveTicker(resolution.ticker, context);

  const id = resolution.tradingNameKey;
  const typedTicker = normalizeTicker(context.answers.tickers[id] ?? '');
  const answer = isValidTicker(typedTicker) ? typedTicker : null;
  const candidates = resolution.status === 'ambiguous' ? resolution.candidates : [];
  const question: TickerQuestion = { ...subject, id, candidates, answer };
  if (answer === null) return { ticker: null, exercisedTicker: null, questions: [question] };

  const security = resolveTicker(answer, context);
  return { ...security, questions: [question, ...security.questions] };
}
