import { FlashList } from '@shopify/flash-list';
import { splitIntoChunks } from '@shiftmark/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/common/useLocale.js';
import { DirectionalView } from '../../common/DirectionalView.jsx';
import { EmptyState } from '../../common/EmptyState.jsx';
import { LiveBoardHeader } from './LiveBoardHeader.jsx';
import { MachineTile } from './MachineTile.jsx';

const CELL_PADDING = SPACE.md / 2;
const getCellKey = (tile, index) => tile?.machineId ?? `gap ${index}`;

/** FlashList fills rows from the left, so each row is reversed, and nulls pad a short last row. */
function mirrorRows(tiles, columnCount) {
  return splitIntoChunks(tiles, columnCount).flatMap((row) =>
    Array.from({ length: columnCount }, (_, index) => row[columnCount - 1 - index] ?? null),
  );
}

export function MachineGrid({ board, layout }) {
  const { t } = useTranslation('floor');
  const { isRtl } = useLocale();
  const { openMachine } = board;
  const { hasLargeTiles } = layout;
  const renderTile = useCallback(
    ({ item }) => (
      <DirectionalView style={styles.cell}>
        {item && <MachineTile {...item} isLarge={hasLargeTiles} onOpen={openMachine} />}
      </DirectionalView>
    ),
    [hasLargeTiles, openMachine],
  );

  return (
    <DirectionalView direction="ltr" style={styles.grid}>
      <FlashList
        data={isRtl ? mirrorRows(board.tiles, layout.columnCount) : board.tiles}
        numColumns={layout.columnCount}
        keyExtractor={getCellKey}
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
    </DirectionalView>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -CELL_PADDING },
  content: { paddingBottom: SPACE.lg },
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
