import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { AppButton } from '../../common/AppButton.jsx';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';
import { NumberPad } from '../NumberPad.jsx';

/** Not dimmed like a disabled button, since its reason must stay legible. */
function BlockedSubmitButton({ reason, isWarning }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="button"
      aria-label={t('entry.submit')}
      aria-disabled
      accessibilityHint={reason}
      style={[styles.submit, styles.blocked, isWarning && styles.warning]}
    >
      <AppText variant="heading" color={isWarning ? 'idle' : 'textSecondary'} centered>
        {t('entry.submit')}
      </AppText>
      <AppText
        variant="small"
        color={isWarning ? 'idle' : 'textSecondary'}
        centered
        aria-live="polite"
      >
        {reason}
      </AppText>
    </View>
  );
}

/** The machine's count, the number pad and Submit. `form` is from `useEntryForm`. */
export function EntryPad({ form, blockedReason, onSubmit }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);

  return (
    <Card style={styles.card}>
      {form.machineCount !== null && (
        <AppButton
          variant="tinted"
          icon="pulse-outline"
          label={t('entry.machineCount', { quantity: form.machineCount })}
          disabled={form.machineCount === 0}
          onPress={form.applyMachineCount}
        />
      )}
      <NumberPad
        onDigit={form.appendDigit}
        onClear={form.clearQuantity}
        onDelete={form.deleteDigit}
      />
      {blockedReason ? (
        <BlockedSubmitButton reason={blockedReason} isWarning={form.hasQuantity} />
      ) : (
        <AppButton
          large
          icon="checkmark"
          label={t('entry.submit')}
          onPress={onSubmit}
          style={styles.submit}
        />
      )}
    </Card>
  );
}

const createStyles = ({ colors, tones, radii, space, isCompact }) => ({
  card: { flexGrow: 1, gap: space.sm, padding: isCompact ? space.sm : space.md },
  submit: { minHeight: isCompact ? 72 : 80 },
  blocked: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.page,
    borderColor: tones.neutral.border,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  warning: { backgroundColor: tones.idle.tint, borderColor: tones.idle.border },
});
