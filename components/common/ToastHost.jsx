import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppText } from './AppText.jsx';
import { IconChip } from './IconChip.jsx';

function ToastCard({ icon, tone, title, message }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="alert" aria-live="polite" style={styles.card}>
      <IconChip icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {message ? (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: ({ text1, text2, isVisible }) =>
    isVisible && <ToastCard icon="checkmark" tone="running" title={text1} message={text2} />,
  error: ({ text1, text2, isVisible }) =>
    isVisible && <ToastCard icon="alert" tone="down" title={text1} message={text2} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + 8} />;
}

const createStyles = ({ colors, tones, radii, space, isKiosk }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: isKiosk ? 560 : 420,
    padding: space.md,
    backgroundColor: colors.card,
    borderColor: tones.neutral.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.22)',
  },
  texts: { flex: 1 },
});
