import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  // `languageOverride` is the checked-in operator's language on a kiosk. It is not stored.
  initialState: { appearance: 'system', language: null, languageOverride: null },
  reducers: {
    setAppearance(state, { payload }) {
      state.appearance = payload;
    },
    setLanguage(state, { payload }) {
      state.language = payload;
    },
    setLanguageOverride(state, { payload }) {
      state.languageOverride = payload;
    },
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { setAppearance, setLanguage, setLanguageOverride } = preferencesSlice.actions;
export const selectPreferences = (state) => state.preferences;
