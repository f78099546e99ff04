import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';

const DEFAULT_MAX_WIDTH = 720;

/**
 * The frame of a staff screen: safe areas, header, keyboard handling and page margins.
 * `isTab` gives a large title and no back button. Use `scrolls={false}` when the child is a list.
 * `footer` stays above the keyboard. `maxWidth="100%"` fills a tablet.
 */
export function ScreenLayout({
  title,
  subtitle,
  headerAction,
  isTab = false,
  scrolls = true,
  maxWidth = DEFAULT_MAX_WIDTH,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const column = [styles.column, { maxWidth }];

  return (
    <SafeAreaView edges={isTab ? ['top', 'left', 'right'] : undefined} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[column, styles.header]}>
          {!isTab && (
            <IconButton
              icon="chevron-back"
              label={t('actions.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.fill}>
            <AppText
              role="heading"
              variant={isTab ? 'display' : 'heading'}
              centered={!isTab}
              numberOfLines={2}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textMuted" centered={!isTab} numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View style={styles.headerAction}>{headerAction}</View>
        </View>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const createStyles = ({ colors, sizes, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: sizes.gap, paddingHorizontal: sizes.gutter },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  headerAction: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    minWidth: sizes.target,
  },
  scrollContent: { flexGrow: 1, paddingBottom: space.xxl },
  footer: { paddingVertical: space.md },
});
