import { StyleSheet, View } from 'react-native';
import { RADII, SPACE } from '../../../constants/theme.js';
import { Card } from '../../common/Card.jsx';
import { ListSkeleton, PlaceholderBlock } from '../../common/ListSkeleton.jsx';

export function ReportSkeleton() {
  return (
    <>
      <Card style={styles.summary}>
        <PlaceholderBlock width={124} height={124} style={styles.ring} />
        <View style={styles.factors}>
          <PlaceholderBlock height={22} />
          <PlaceholderBlock height={22} />
          <PlaceholderBlock height={22} />
        </View>
      </Card>
      <ListSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  ring: { borderRadius: RADII.pill },
  factors: { flex: 1, gap: SPACE.lg },
});
