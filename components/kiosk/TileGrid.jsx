import { splitIntoChunks } from '@shiftmark/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useTheme.js';

/** One row of equal tiles. A short row keeps the width of its tiles. */
export function TileRow({ records, columnCount, renderTile, style }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.row, style]}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          {index < records.length && renderTile(records[index])}
        </View>
      ))}
    </View>
  );
}

/**
 * A virtualized grid of `records`. Its list items are whole rows, which follow the layout
 * direction; FlashList's own columns follow only `I18nManager`.
 */
export function TileGrid({ records, columnCount, renderTile }) {
  const styles = useThemedStyles(createStyles);
  const rows = useMemo(() => splitIntoChunks(records, columnCount), [records, columnCount]);
  return (
    <FlashList
      data={rows}
      keyExtractor={([firstRecord]) => firstRecord.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <TileRow
          records={item}
          columnCount={columnCount}
          renderTile={renderTile}
          style={styles.listRow}
        />
      )}
    />
  );
}

const createStyles = ({ sizes }) => ({
  row: { flexDirection: 'row', gap: sizes.gap },
  listRow: { paddingBottom: sizes.gap },
  cell: { flex: 1 },
});
