import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { getFormatters } from '../../utils/formatters.js';
import { useLocale } from './useLocale.js';

/** The plant's time zone. The staff and kiosk navigators provide it. */
export const TimezoneContext = createContext('UTC');

/** Returns display formatters for the language on screen and the plant's time zone. */
export function useFormatters() {
  const { i18n } = useTranslation();
  const { language, localeTag } = useLocale();
  return getFormatters({ i18n, language, localeTag, timezone: useContext(TimezoneContext) });
}
