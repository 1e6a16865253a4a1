import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_PORTFOLIO_ID } from '@/lib/domain/records';

import { sessionEnded } from './sessionSlice';

export interface Filters {
  selectedPortfolioId: string;
  positionSort: 'value' | 'result' | 'ticker';
  tradeTicker: string;
  tradeKind: 'all' | 'swing' | 'dayTrade';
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
