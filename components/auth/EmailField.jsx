import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/form/FormTextField.jsx';

export function EmailField(fieldProps) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="email"
      label={t('email')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
