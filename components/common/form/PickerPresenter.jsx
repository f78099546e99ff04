import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../../hooks/common/useLocale.js';
import { useServices } from '../../../hooks/common/useServices.js';
import { useTheme } from '../../../hooks/common/useTheme.js';
import { AppButton } from '../AppButton.jsx';
import { ModalSheet } from '../ModalSheet.jsx';

/** Android's picker is a dialog of its own. iOS's is a view, which this shows in a sheet. */
export function PickerPresenter({ title, initialValue, onPick, onClose, ...pickerProps }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { isDark } = useTheme();
  const { language } = useLocale();
  const [value, setValue] = useState(initialValue);
  // Android's picker opens its dialog again whenever a handler's identity changes.
  const [androidHandlers] = useState(() => ({
    onValueChange: (_event, date) => onPick(date),
    onDismiss: onClose,
  }));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        testID="dateTimePicker"
        is24Hour
        value={initialValue}
        {...androidHandlers}
        {...pickerProps}
      />
    );
  }
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={<AppButton label={t('actions.done')} onPress={() => onPick(value)} />}
    >
      <DateTimePicker
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        locale={language}
        themeVariant={isDark ? 'dark' : 'light'}
        value={value}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
        {...pickerProps}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
