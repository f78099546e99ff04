import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useMessageText } from '../../../hooks/common/useMessageText.js';
import { AppButton } from '../../common/AppButton.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';

/** Loads the next page of `useWorkHistory` on request, and says why a page or a refresh failed. */
export function WorkHistoryFooter({ history }) {
  const { t } = useTranslation('floor');
  const getMessageText = useMessageText();
  return (
    <View style={styles.footer}>
      {history.updateError && (
        <NoticeBanner tone="down" message={getMessageText(history.updateError)} />
      )}
      {history.hasNextPage && (
        <AppButton
          variant="secondary"
          label={t('workHistory.loadMore')}
          loading={history.isLoadingNextPage}
          onPress={history.loadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACE.md, paddingTop: SPACE.md } });
