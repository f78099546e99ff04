import { LANGUAGE_CODES } from '@shiftmark/domain';

/** Each language's own name, writing direction and default locale for numbers and dates. */
export const LANGUAGE_DETAILS = {
  en: { nativeName: 'English', direction: 'ltr', defaultTag: 'en-GB' },
  es: { nativeName: 'Español', direction: 'ltr', defaultTag: 'es-ES' },
  ar: { nativeName: 'العربية', direction: 'rtl', defaultTag: 'ar' },
};

export const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((code) => ({
  value: code,
  label: LANGUAGE_DETAILS[code].nativeName,
}));

/** Returns the locale for `chosenLanguage`, or for the device's language when that is null. */
export function resolveLocale(chosenLanguage, deviceLocale) {
  const { languageCode, regionCode } = deviceLocale;
  const language = chosenLanguage ?? (LANGUAGE_CODES.includes(languageCode) ? languageCode : 'en');
  const { direction, defaultTag } = LANGUAGE_DETAILS[language];
  const baseTag =
    language === languageCode && regionCode ? `${language}-${regionCode}` : defaultTag;
  // Codes, the number pad and stored dates use Latin digits and the Gregorian calendar.
  const localeTag = `${baseTag}-u-ca-gregory-nu-latn`;
  return { language, localeTag, direction, isRtl: direction === 'rtl' };
}
