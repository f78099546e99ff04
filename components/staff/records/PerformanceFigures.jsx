import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { IconButton } from '../../common/IconButton.jsx';
import { StatFigure } from '../../common/StatFigure.jsx';

/** OEE, good parts and unplanned downtime of `report` (`{ status, total, retry }`); dashes until it loads. */
export function PerformanceFigures({ oeeLabel, report, style }) {
  const { t } = useTranslation('floor');
  const { formatPercent, formatNumber, formatMinutes } = useFormatters();
  const { status, total, retry } = report;
  const downtime = total ? formatMinutes(total.unplanned_downtime_min) : formatNumber(null);

  return (
    <View style={[styles.row, style]}>
      <StatFigure
        label={oeeLabel}
        value={formatPercent(total?.oee ?? null)}
        style={styles.figure}
      />
      <StatFigure
        label={t('fields.good')}
        value={formatNumber(total?.good ?? null)}
        style={styles.figure}
      />
      <StatFigure label={t('fields.downtime')} value={downtime} style={styles.figure} />
      {(status === 'error' || status === 'offline') && (
        <IconButton
          icon="refresh-outline"
          variant="filled"
          label={t('reloadFigures')}
          onPress={() => retry()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});
