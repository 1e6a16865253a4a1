import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Preferences of the device. They outlive a sign-out. */
export interface Settings {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | 'pt-BR' | 'en';
  hideAmounts: boolean;
  remindersEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  language: 'system',
  hideAmounts: false,
  remindersEnabled: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
