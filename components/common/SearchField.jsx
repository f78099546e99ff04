import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme.js';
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
      style={styles.clearButton}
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

const styles = StyleSheet.create({ clearButton: { marginEnd: -SPACE.md } });
