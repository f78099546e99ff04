import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useLocale } from '../../../hooks/common/useLocale.js';
import { LANGUAGE_DETAILS, LANGUAGE_OPTIONS } from '../../../localization/languages.js';
import { setLanguage } from '../../../redux/slices/preferencesSlice.js';
import { AppButton } from '../../common/AppButton.jsx';
import { ChoiceSheet } from '../../common/ChoiceSheet.jsx';

/** Sets the kiosk's own language, which also serves operators who have none. */
export function LanguageButton() {
  const { t } = useTranslation('kiosk');
  const dispatch = useDispatch();
  const { language } = useLocale();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <AppButton
        variant="secondary"
        icon="globe-outline"
        label={LANGUAGE_DETAILS[language].nativeName}
        accessibilityHint={t('idle.language')}
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceSheet
        visible={isChoosing}
        title={t('idle.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={(code) => dispatch(setLanguage(code))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
