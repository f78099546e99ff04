import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../hooks/common/useLocale.js';
import { LANGUAGE_DETAILS } from '../../../localization/languages.js';
import { AppButton } from '../../common/AppButton.jsx';
import { LanguageSheet } from '../../common/LanguageSheet.jsx';

/** Sets the kiosk's own language, which also serves operators who have none. */
export function LanguageButton() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <AppButton
        variant="secondary"
        icon="globe-outline"
        label={LANGUAGE_DETAILS[language].nativeName}
        accessibilityHint={t('language')}
        onPress={() => setIsChoosing(true)}
      />
      <LanguageSheet visible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
