import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createRandomId } from '@/lib/domain/recordIds';
import { parseTickerParam } from '@/lib/features/shell/parseTickerParam';

export interface EditedRecord<Stored> {
  id: string;
  ticker: string;
  /** The record as it was when the form opened; null for a new one. */
  stored: Stored | null;
  /** The stored record was deleted after the form opened. */
  isGone: boolean;
}

/** Returns null when the route has neither the `id` of one of `records` nor a valid `ticker`. */
export function useEditedRecord<Stored extends { id: string; ticker: string }>(
  records: readonly Stored[],
): EditedRecord<Stored> | null {
  const params = useLocalSearchParams();
  const current = records.find(({ id }) => id === params.id) ?? null;
  const [stored] = useState(current);
  const [newId] = useState(createRandomId);

  if (stored !== null) {
    return { id: stored.id, ticker: stored.ticker, stored, isGone: current === null };
  }
  const ticker = parseTickerParam(params.ticker);
  if (params.id !== undefined || ticker === null) return null;
  return { id: newId, ticker, stored: null, isGone: false };
}
