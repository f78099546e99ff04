import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { AppButton } from '../../common/AppButton.jsx';
import { DirectionalView } from '../../common/DirectionalView.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';
import { SearchField } from '../../common/SearchField.jsx';
import { ShiftSummaryCard } from './ShiftSummaryCard.jsx';
import { SupervisorCalls } from './SupervisorCalls.jsx';

/** What stands above the tiles: the shift's summary, what needs a supervisor, and the search. */
export function LiveBoardHeader({ board, layout, style }) {
  const { t } = useTranslation('floor');
  return (
    <DirectionalView style={[styles.header, style]}>
      <View style={styles.fullRow}>
        <ShiftSummaryCard board={board} isWide={layout.isTablet} />
      </View>
      <SupervisorCalls now={board.now} bannerStyle={styles.flexibleItem} />
      {board.reviewItemCount > 0 && (
        <NoticeBanner
          tone="idle"
          icon="file-tray-full-outline"
          title={t('live.reviewCount', { count: board.reviewItemCount })}
          onPress={board.openReviewList}
          style={styles.flexibleItem}
        />
      )}
      {!layout.isWallBoard && (
        <View style={[styles.flexibleItem, styles.tools]}>
          <SearchField
            value={board.searchText}
            onChangeText={board.setSearchText}
            style={styles.search}
          />
          <AppButton
            variant="secondary"
            icon="albums-outline"
            label={t('live.jobCards', { cardCount: board.activeJobCardCount })}
            onPress={board.openJobCards}
            style={styles.jobCardsButton}
          />
        </View>
      )}
    </DirectionalView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  fullRow: { width: '100%' },
  flexibleItem: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
  tools: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  search: { flex: 1 },
  jobCardsButton: { maxWidth: '60%' },
});
