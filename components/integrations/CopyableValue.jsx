import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppText } from '../common/AppText.jsx';
import { IconButton } from '../common/IconButton.jsx';

/** A technical value, which reads left to right in every language, with a copy button. */
export function CopyableValue({ label, value, onCopy }) {
  const { t } = useTranslation('signals');
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText selectable variant="caption" weight="medium" dir="ltr" style={styles.value}>
          {value}
        </AppText>
      </View>
      <IconButton
        icon="copy-outline"
        variant="filled"
        label={t('copy', { label })}
        onPress={() => onCopy(value)}
      />
    </View>
  );
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1 },
  value: { writingDirection: 'ltr' },
});
