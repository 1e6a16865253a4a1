import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PositionSortKey } from '@/lib/domain/portfolios/valuation';
import { DEFAULT_PORTFOLIO_ID } from '@/lib/domain/records';
import type { TradeFilter } from '@/lib/domain/trades/tradeList';

import { sessionEnded } from './sessionSlice';

export interface Filters {
  selectedPortfolioId: string;
  positionSort: PositionSortKey;
  tradeTicker: string;
  tradeKind: TradeFilter['kind'];
}

const initialState: Filters = {
  selectedPortfolioId: DEFAULT_PORTFOLIO_ID,
  positionSort: 'value',
  tradeTicker: '',
  tradeKind: 'all',
};

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    filtersChanged(state, action: PayloadAction<Partial<Filters>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { filtersChanged } = filtersSlice.actions;
