import { createContext, useContext } from 'react';

export const LocaleContext = createContext(null);

/** Returns `{ language, localeTag, direction, isRtl }` for the language on screen. */
export function useLocale() {
  return useContext(LocaleContext);
}
