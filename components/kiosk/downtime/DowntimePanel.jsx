import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useDowntimeSheet } from '../../../hooks/kiosk/useDowntimeSheet.js';
import { useOpenDowntime } from '../../../hooks/kiosk/useOpenDowntime.js';
import { selectDowntimeRemarks, updateDowntimeRemarks } from '../../../redux/kiosk/index.js';
import { AppButton } from '../../common/AppButton.jsx';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';
import { RemarksButton } from '../RemarksButton.jsx';
import { DowntimeTimer } from './DowntimeTimer.jsx';

function TimerCard({ downtime }) {
  const { t } = useTranslation('kiosk');
  const { formatTime, formatTimer } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const { reasonLabel } = useOpenDowntime();

  if (!downtime) {
    return (
      <Card tone="neutral" style={styles.timerCard}>
        <AppText variant="hero" color="textMuted" centered tabular allowFontScaling={false}>
          {formatTimer(0)}
        </AppText>
        <AppText color="textSecondary" centered>
          {t('downtime.startHint')}
        </AppText>
      </Card>
    );
  }

  const isEnded = downtime.end_at !== null;
  const start = formatTime(downtime.start_at);
  return (
    <Card tone="down" style={styles.timerCard}>
      <AppText variant="label" color="down" centered numberOfLines={2}>
        {isEnded ? t('downtime.unexplained') : reasonLabel}
      </AppText>
      <DowntimeTimer
        downtime={downtime}
        variant="hero"
        centered
        allowFontScaling={false}
        adjustsFontSizeToFit
      />
      <AppText color="textSecondary" centered>
        {isEnded
          ? t('downtime.period', { start, end: formatTime(downtime.end_at) })
          : t('downtime.started', { start })}
      </AppText>
      <AppText variant="caption" color="textSecondary" centered>
        {downtime.reason_id ? t('downtime.changeHint') : t('downtime.explainHint')}
      </AppText>
    </Card>
  );
}

/** The timer of `downtime` (open, ended or null), and the controls that end an open one. */
export function DowntimePanel({ downtime, style }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  const dispatch = useDispatch();
  const { endedDowntime, endOpenDowntime } = useDowntimeSheet();
  const remarks = useSelector(selectDowntimeRemarks);

  return (
    <View style={[styles.panel, style]}>
      <TimerCard downtime={downtime} />
      {!endedDowntime && (
        <>
          <RemarksButton
            value={remarks}
            onChange={(text) => dispatch(updateDowntimeRemarks(text))}
            disabled={!downtime}
          />
          <AppButton
            large
            icon="play-outline"
            label={t('downtime.end')}
            disabled={!downtime}
            onPress={endOpenDowntime}
          />
        </>
      )}
    </View>
  );
}

const createStyles = ({ space, isCompact }) => ({
  panel: { gap: isCompact ? space.sm : space.md },
  timerCard: { flexGrow: 1, justifyContent: 'center', gap: space.xs, paddingHorizontal: space.md },
});
