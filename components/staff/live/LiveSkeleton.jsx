import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { Card } from '../../common/Card.jsx';
import { PlaceholderBlock } from '../../common/ListSkeleton.jsx';

const ROW_COUNT = 3;

export function LiveSkeleton({ columnCount }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Card>
        <PlaceholderBlock width="80%" height={44} />
        <PlaceholderBlock width="100%" height={8} />
        <PlaceholderBlock width="100%" height={24} />
      </Card>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <Card key={columnIndex} style={styles.tile}>
              <PlaceholderBlock width="50%" height={18} />
              <PlaceholderBlock width="85%" height={12} />
              <PlaceholderBlock width="65%" height={12} />
              <PlaceholderBlock width="100%" height={8} />
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACE.md, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: SPACE.md },
  tile: { flex: 1 },
});
