import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.jsx';
import { InputBox } from './InputBox.jsx';

export function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
  const { t } = useTranslation();
  const label = placeholder ?? t('actions.search');
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textMuted"
      variant="plain"
      label={t('actions.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <InputBox
      role="searchbox"
      icon="search-outline"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value ? clearButton : null}
      {...inputProps}
    />
  );
}
