import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { EmptyState } from '../../common/EmptyState.jsx';
import { LiveBoardHeader } from './LiveBoardHeader.jsx';
import { MachineTile } from './MachineTile.jsx';

const CELL_PADDING = SPACE.md / 2;
const getTileKey = (tile) => tile.machineId;

export function MachineGrid({ board, layout }) {
  const { t } = useTranslation('floor');
  const { openMachine } = board;
  const { hasLargeTiles } = layout;
  const renderTile = useCallback(
    ({ item }) => (
      <View style={styles.cell}>
        <MachineTile {...item} isLarge={hasLargeTiles} onOpen={openMachine} />
      </View>
    ),
    [hasLargeTiles, openMachine],
  );

  return (
    <View style={styles.grid}>
      <FlashList
        data={board.tiles}
        numColumns={layout.columnCount}
        keyExtractor={getTileKey}
        renderItem={renderTile}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A machine that stops moves to the top, where it must be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <LiveBoardHeader board={board} layout={layout} style={styles.header} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('live.noMatches')}
            action={{ label: t('live.showAll'), variant: 'secondary', onPress: board.clearFilters }}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -CELL_PADDING },
  content: { paddingBottom: SPACE.lg },
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
