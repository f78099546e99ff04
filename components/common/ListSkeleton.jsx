import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { RowGroup } from './RowGroup.jsx';

/** A grey placeholder of the given size, for building a screen's own skeleton. */
export function PlaceholderBlock({ width, height, style }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.block, { width, height }, style]} />;
}

export function ListSkeleton({ rowCount = 6 }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <PlaceholderBlock width={38} height={38} />
            <View style={styles.lines}>
              <PlaceholderBlock width={index % 2 ? '45%' : '60%'} height={13} />
              <PlaceholderBlock width={index % 2 ? '70%' : '35%'} height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const createStyles = ({ colors, radii, space }) => ({
  block: { backgroundColor: colors.fill, borderRadius: radii.field },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  lines: { flex: 1, gap: space.sm },
});
