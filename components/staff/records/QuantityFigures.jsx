import { QUANTITY_FIELDS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { StatFigure } from '../../common/StatFigure.jsx';

export const QUANTITY_COLORS = { good: 'text', rejected: 'down', rework: 'idle', scrap: 'down' };

/** The four quantities side by side. Zeros, and all of them when `isMuted`, are grey. */
export function QuantityFigures({ quantities, isMuted = false }) {
  const { t } = useTranslation('floor');
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.row}>
      {QUANTITY_FIELDS.map((field) => (
        <StatFigure
          key={field}
          label={t(`fields.${field}`)}
          value={formatNumber(quantities[field])}
          color={isMuted || quantities[field] === 0 ? 'textMuted' : QUANTITY_COLORS[field]}
          style={styles.figure}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: { flexGrow: 1 },
});
