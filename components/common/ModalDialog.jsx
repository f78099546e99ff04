import { ScrollView, View } from 'react-native';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppButton } from './AppButton.jsx';
import { AppText } from './AppText.jsx';
import { IconChip } from './IconChip.jsx';
import { ModalBackdrop } from './ModalBackdrop.jsx';

/** A centred dialog. `actions` hold the props of its `AppButton`s, the main one last. */
export function ModalDialog({
  visible,
  onClose,
  icon,
  tone = 'brand',
  title,
  message,
  actions = [],
  style,
  children,
}) {
  const { sizes } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <ModalBackdrop visible={visible} onClose={onClose} style={styles.backdrop}>
      <View role="dialog" aria-modal aria-label={title} style={[styles.dialog, style]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {icon && <IconChip icon={icon} tone={tone} size={sizes.control} />}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          {children}
        </ScrollView>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <AppButton key={action.label} style={styles.action} {...action} />
            ))}
          </View>
        )}
      </View>
    </ModalBackdrop>
  );
}

const createStyles = ({ colors, radii, sizes, space, isKiosk }) => ({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  dialog: {
    width: '100%',
    maxWidth: isKiosk ? 640 : 420,
    maxHeight: '100%',
    gap: space.xl,
    padding: sizes.gap + space.md,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  content: { gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  action: { flexGrow: 1, maxWidth: '100%' },
});
