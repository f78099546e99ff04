import { Children } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useTheme.js';

/** One row's slice of a card, so that the items of a virtualized list look like a `RowGroup`. */
export function GroupedRow({ isFirst, isLast, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

/** A card of rows with hairlines between them. */
export function RowGroup({ style, children }) {
  const rows = Children.toArray(children);
  return (
    <View style={style}>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, space }) => ({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: space.lg,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
});
