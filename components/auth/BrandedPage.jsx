import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { BrandLogo } from '../common/BrandLogo.jsx';

export const AUTH_PAGE_WIDTH = 460;

/** A narrow, centred page under the logo, for the screens before a user is in. */
export function BrandedPage({ headerAction, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <BrandLogo />
            {headerAction}
          </View>
          <View style={styles.body}>{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const createStyles = ({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: AUTH_PAGE_WIDTH,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 48,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});
