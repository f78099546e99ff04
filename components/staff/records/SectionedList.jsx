import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { GroupedRow } from '../../common/RowGroup.jsx';
import { SectionTitle } from '../../common/SectionTitle.jsx';

function flattenSections(sections) {
  return sections.flatMap(({ title, rows }, sectionIndex) => {
    const rowItems = rows.map((row, index) => ({
      type: 'row',
      key: row.id,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
    if (!title || rows.length === 0) return rowItems;
    return [{ type: 'title', key: `title ${sectionIndex}`, title }, ...rowItems];
  });
}

/**
 * A virtualized list of `sections` (`{ title, rows }`), each drawn as a card. Rows need an `id`.
 * `header` scrolls with the list, and `emptyState` shows when no section has a row.
 */
export function SectionedList({ sections, renderRow, header, emptyState, ...listProps }) {
  const renderItem = ({ item, index }) =>
    item.type === 'title' ? (
      <View style={[styles.title, index > 0 && styles.laterTitle]}>
        <SectionTitle title={item.title} />
      </View>
    ) : (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item.row)}
      </GroupedRow>
    );

  return (
    <FlashList
      data={flattenSections(sections)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyState}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.xxl },
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  title: { paddingBottom: SPACE.sm },
  laterTitle: { paddingTop: SPACE.md },
});
