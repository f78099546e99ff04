import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppIcon } from '../common/AppIcon.jsx';
import { AppText } from '../common/AppText.jsx';
import { DirectionalView } from '../common/DirectionalView.jsx';
import { TouchSurface } from '../common/TouchSurface.jsx';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

/** A 3 by 4 pad that grows to fill its container. Its keys keep their order in every language. */
export function NumberPad({ onDigit, onClear, onDelete, disabled = false, style }) {
  const { t } = useTranslation('kiosk');
  const { sizes } = useTheme();
  const styles = useThemedStyles(createStyles);

  const renderKey = (label, onPress, content) => (
    <TouchSurface
      key={label}
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.key}
    >
      {content}
    </TouchSurface>
  );
  const renderText = (text) => (
    <AppText variant="title" weight="semibold" style={styles.keyText}>
      {text}
    </AppText>
  );
  const renderDigit = (digit) => renderKey(String(digit), () => onDigit(digit), renderText(digit));

  return (
    <DirectionalView direction="ltr" style={[styles.pad, style]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {renderKey(t('pad.clear'), onClear, renderText(t('pad.clearKey')))}
        {renderDigit(0)}
        {renderKey(
          t('pad.delete'),
          onDelete,
          <AppIcon name="backspace-outline" size={sizes.icon + 6} />,
        )}
      </View>
    </DirectionalView>
  );
}

const createStyles = ({ colors, radii, sizes, space, isCompact }) => ({
  pad: { flexGrow: 1, gap: space.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
    borderRadius: radii.tile,
  },
  keyText: { fontSize: isCompact ? 28 : 34, lineHeight: 42 },
});
