import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useLocale } from '../../hooks/common/useLocale.js';
import { LANGUAGE_OPTIONS } from '../../localization/languages.js';
import { setLanguage } from '../../redux/slices/preferencesSlice.js';
import { ChoiceSheet } from './ChoiceSheet.jsx';

/** Picks this device's language. */
export function LanguageSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { language } = useLocale();
  return (
    <ChoiceSheet
      visible={visible}
      title={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onSelect={(code) => dispatch(setLanguage(code))}
      onClose={onClose}
    />
  );
}
