// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resolveLocale } from './languages.js';
import { arResources } from './locales/ar/index.js';
import { enResources } from './locales/en/index.js';
import { esResources } from './locales/es/index.js';

export const RESOURCES = { en: enResources, es: esResources, ar: arResources };

export function createI18n(language, deviceLocale) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.addCached('number', (formatLanguage) => {
    const format = new Intl.NumberFormat(resolveLocale(formatLanguage, deviceLocale).localeTag);
    return (value) => format.format(value);
  });
  return i18n;
}
