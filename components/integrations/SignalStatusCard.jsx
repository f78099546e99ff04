import { SECOND_MS, SIGNAL_TIMEOUT_MS, STATUS_BY_SIGNAL_STATE } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useNow } from '../../hooks/common/useNow.js';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { IconChip } from '../common/IconChip.jsx';
import { StatFigure } from '../common/StatFigure.jsx';

const CONNECTION_STYLES = {
  waiting: { icon: 'hourglass-outline', tone: 'brand' },
  receiving: { icon: 'radio-outline', tone: 'running' },
  silent: { icon: 'cloud-offline-outline', tone: 'idle' },
};

function getConnectionState(signal, now) {
  if (!signal) return 'waiting';
  return now - signal.ts < SIGNAL_TIMEOUT_MS ? 'receiving' : 'silent';
}

/** Whether signals arrive, so that whoever wires the gateway sees the first one land. */
export function SignalStatusCard({ signal }) {
  const { t } = useTranslation('signals');
  const { formatDateTime, formatNumber } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const connection = getConnectionState(signal, useNow(10 * SECOND_MS));

  return (
    <Card>
      <View style={styles.row}>
        <IconChip {...CONNECTION_STYLES[connection]} size={44} />
        <View style={styles.fill}>
          <AppText variant="heading">{t(`connection.${connection}`)}</AppText>
          <AppText variant="caption" color="textMuted">
            {signal ? t('lastSignal', { time: formatDateTime(signal.ts) }) : t('waitingHint')}
          </AppText>
        </View>
      </View>
      {signal && (
        <View style={styles.figures}>
          <StatFigure
            label={t('lastState')}
            value={t(`common:machineStatus.${STATUS_BY_SIGNAL_STATE[signal.state]}`)}
            style={styles.figure}
          />
          <StatFigure
            label={t('partsCounted')}
            value={formatNumber(signal.part_total)}
            style={styles.figure}
          />
        </View>
      )}
    </Card>
  );
}

const createStyles = ({ colors, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    paddingTop: space.md,
  },
  figure: { flexGrow: 1 },
  fill: { flex: 1 },
});
