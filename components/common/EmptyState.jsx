import { View } from 'react-native';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppButton } from './AppButton.jsx';
import { AppText } from './AppText.jsx';
import { IconChip } from './IconChip.jsx';

/** A centred icon and explanation. `action` holds the props of an `AppButton`. */
export function EmptyState({ icon, tone = 'brand', title, message, action, style, children }) {
  const { isKiosk } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.container, style]}>
      <IconChip icon={icon} tone={tone} size={isKiosk ? 80 : 64} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" centered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" centered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <AppButton style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const createStyles = ({ space, isKiosk }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
  texts: { gap: space.sm, maxWidth: isKiosk ? 560 : 340 },
  action: { minWidth: 200 },
});
