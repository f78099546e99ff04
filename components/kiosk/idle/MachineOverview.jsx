import { MINUTE_MS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useMachineState } from '../../../hooks/kiosk/useMachineState.js';
import { useOpenDowntime } from '../../../hooks/kiosk/useOpenDowntime.js';
import { AppText } from '../../common/AppText.jsx';
import { MachineStatusPill } from '../../common/MachineStatusPill.jsx';
import { DowntimeTimer } from '../downtime/DowntimeTimer.jsx';

const MAX_HERO_CODE_LENGTH = 11;

/** The machine's status and name, legible from across the aisle. */
export function MachineOverview() {
  const { t } = useTranslation('kiosk');
  const { formatDuration } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const { now, machine, status } = useMachineState();
  const { downtime, reasonLabel } = useOpenDowntime();
  // `status_at` belongs to the server's status, which lags the kiosk's while offline.
  const statusMs = machine.status === status ? now - machine.status_at : 0;
  const isHeroCode = machine.code.length <= MAX_HERO_CODE_LENGTH;

  return (
    <View style={styles.overview}>
      <View style={styles.statusRow}>
        <MachineStatusPill status={status} />
        {downtime && (
          <>
            <AppText variant="heading" color="down" numberOfLines={1} style={styles.reason}>
              {reasonLabel}
            </AppText>
            <DowntimeTimer downtime={downtime} variant="title" color="down" />
          </>
        )}
        {!downtime && statusMs >= MINUTE_MS && (
          <AppText color="textSecondary">
            {t('idle.statusDuration', { duration: formatDuration(statusMs) })}
          </AppText>
        )}
      </View>
      <View>
        <AppText
          role="heading"
          variant={isHeroCode ? 'hero' : 'display'}
          allowFontScaling={!isHeroCode}
        >
          {machine.code}
        </AppText>
        <AppText variant="title" weight="regular" color="textSecondary" numberOfLines={2}>
          {machine.name}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ sizes, space }) => ({
  overview: { gap: sizes.gap },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  reason: { flex: 1 },
});
