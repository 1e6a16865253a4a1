import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/lib/api/types';

export type DatabaseStatus = 'loading' | 'error' | 'ready';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  user: User | null;
  /** The e-mail of a session that the server ended, to fill in on Sign-in. */
  expiredEmail: string | null;
  databaseStatus: DatabaseStatus;
}

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  expiredEmail: null,
  databaseStatus: 'loading',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, action: PayloadAction<User>): SessionState => ({
      ...initialState,
      status: 'signedIn',
      user: action.payload,
    }),
    sessionEnded: (_, action: PayloadAction<{ expiredEmail: string | null }>): SessionState => ({
      ...initialState,
      status: 'signedOut',
      expiredEmail: action.payload.expiredEmail,
    }),
    databaseStatusChanged(state, action: PayloadAction<DatabaseStatus>) {
      state.databaseStatus = action.payload;
    },
  },
});

export const { sessionStarted, sessionEnded, databaseStatusChanged } = sessionSlice.actions;
