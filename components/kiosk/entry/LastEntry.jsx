import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useEntryUndo } from '../../../hooks/kiosk/useEntryUndo.js';
import { useKioskTexts } from '../../../hooks/kiosk/useKioskTexts.js';
import { selectLastValidEntry } from '../../../redux/kiosk/index.js';
import { AppButton } from '../../common/AppButton.jsx';
import { AppText } from '../../common/AppText.jsx';
import { IconChip } from '../../common/IconChip.jsx';

function UndoButton({ style }) {
  const { t } = useTranslation('kiosk');
  const undo = useEntryUndo();
  return (
    <AppButton
      variant="secondary"
      icon="arrow-undo-outline"
      label={undo ? t('entry.undoCountdown', { seconds: undo.remainingSec }) : t('entry.undo')}
      disabled={!undo}
      onPress={undo?.undoEntry}
      style={style}
    />
  );
}

/** The last entry with Repeat and Undo. Both buttons stay in position, so neither is hit by mistake. */
export function LastEntry({ canRepeat, onRepeat }) {
  const { t } = useTranslation('kiosk');
  const { formatTime } = useFormatters();
  const { describeQuantities } = useKioskTexts();
  const styles = useThemedStyles(createStyles);
  const { isCompact } = useTheme();
  const entry = useSelector(selectLastValidEntry);

  if (!entry) {
    return (
      <View style={[styles.section, styles.row]}>
        <IconChip icon="keypad-outline" tone="brand" />
        <View style={styles.fill}>
          <AppText variant="label">{t('entry.firstEntry.title')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('entry.firstEntry.message')}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <AppText variant="label" numberOfLines={1} style={styles.fill}>
          {t('entry.lastEntry', { quantities: describeQuantities(entry) })}
        </AppText>
        <AppText color="textMuted" tabular>
          {formatTime(entry.recorded_at)}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {entry.good > 0 && (
          <AppButton
            large={!isCompact}
            variant="tinted"
            icon="repeat-outline"
            label={t('entry.repeat', { quantity: entry.good })}
            disabled={!canRepeat}
            onPress={() => onRepeat(entry)}
            style={styles.repeatButton}
          />
        )}
        <UndoButton style={styles.undoButton} />
      </View>
    </View>
  );
}

const createStyles = ({ sizes, space, isCompact }) => ({
  section: { flexGrow: 1, gap: isCompact ? space.xs : space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  repeatButton: { flex: 1, minHeight: sizes.control },
  undoButton: { width: '38%' },
});
