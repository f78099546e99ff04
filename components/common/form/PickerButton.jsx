import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { AppIcon } from '../AppIcon.jsx';
import { AppText } from '../AppText.jsx';
import { createInputBoxStyles } from '../InputBox.jsx';
import { TouchSurface } from '../TouchSurface.jsx';

/** Looks like an input, shows `valueText`, and opens a picker. */
export function PickerButton({
  valueText,
  placeholder,
  icon = 'chevron-down',
  hasError,
  ...surfaceProps
}) {
  const { t } = useTranslation();
  const boxStyles = useThemedStyles(createInputBoxStyles);
  const text = valueText ?? placeholder ?? t('actions.choose');
  return (
    <TouchSurface
      aria-valuetext={text}
      style={[boxStyles.box, hasError && boxStyles.invalid]}
      {...surfaceProps}
    >
      <AppText color={valueText ? 'text' : 'textMuted'} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      <AppIcon name={icon} size={18} color="textMuted" />
    </TouchSurface>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
