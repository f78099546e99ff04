import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { createTheme, getDensity } from '../../constants/theme.js';
import { useAppFonts } from '../../hooks/common/useAppFonts.js';
import { LocaleContext } from '../../hooks/common/useLocale.js';
import { ThemeContext } from '../../hooks/common/useTheme.js';
import { createI18n } from '../../localization/createI18n.js';
import { resolveLocale } from '../../localization/languages.js';
import { DirectionalView } from './DirectionalView.jsx';

/** Provides the theme, the language and its layout direction. Null `language` follows the device. */
export function AppearanceProvider({
  appearance = 'system',
  language = null,
  isKiosk = false,
  deviceLocale,
  children,
}) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const density = getDensity({ isKiosk, ...useWindowDimensions() });
  const theme = useMemo(() => createTheme({ scheme, density }), [scheme, density]);

  const locale = useMemo(() => resolveLocale(language, deviceLocale), [language, deviceLocale]);
  const [i18n] = useState(() => createI18n(locale.language, deviceLocale));
  useLayoutEffect(() => {
    if (i18n.language !== locale.language) i18n.changeLanguage(locale.language);
  }, [i18n, locale]);

  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <ThemeContext value={theme}>
      <LocaleContext value={locale}>
        <I18nextProvider i18n={i18n}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} hidden={isKiosk} />
          <DirectionalView style={{ flex: 1, backgroundColor: theme.colors.page }}>
            {children}
          </DirectionalView>
        </I18nextProvider>
      </LocaleContext>
    </ThemeContext>
  );
}
