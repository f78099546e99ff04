import { ScrollView, View } from 'react-native';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { AppText } from '../../common/AppText.jsx';
import { IconChip } from '../../common/IconChip.jsx';

/** What the camera found, with `children` as its buttons. `leading` replaces the icon. */
export function CheckInPanel({ icon, tone, leading, title, message, detail, children }) {
  const { isCompact } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content} aria-live="polite">
        {leading}
        {icon && <IconChip icon={icon} tone={tone} size={isCompact ? 56 : 72} />}
        <AppText role="heading" variant="display" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="heading" weight="regular" color="textSecondary">
          {message}
        </AppText>
        {detail}
      </ScrollView>
      <View style={styles.actions}>{children}</View>
    </>
  );
}

const createStyles = ({ sizes, space }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: sizes.gap + space.xs },
  actions: { gap: sizes.gap },
});
