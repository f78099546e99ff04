import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';
import { ModalBackdrop } from './ModalBackdrop.jsx';

/**
 * A sheet at the bottom of the screen, as tall as its scrolling content. With `scrolls={false}` it
 * takes a fixed height, for a child that is a list itself.
 */
export function ModalSheet({ visible, onClose, title, footer, scrolls = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(createStyles);

  return (
    <ModalBackdrop
      visible={visible}
      onClose={onClose}
      style={[styles.backdrop, { paddingTop: insets.top + 24 }]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, !scrolls && styles.fixedSheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            variant="filled"
            label={t('actions.close')}
            onPress={() => onClose()}
          />
        </View>
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>{children}</View>
        )}
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </ModalBackdrop>
  );
}

const createStyles = ({ colors, radii, space, isKiosk }) => ({
  backdrop: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: isKiosk ? 860 : 600,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fixedSheet: { height: 680 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    paddingBottom: space.md,
  },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.xl },
  fixedContent: { flex: 1, paddingBottom: 0 },
});
