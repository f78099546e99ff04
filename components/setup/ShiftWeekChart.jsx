import { DAY_MINUTES, ISO_WEEKDAYS, listWeekdaySpans } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { useWeekdayText } from '../../hooks/setup/useWeekdayText.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { DirectionalView } from '../common/DirectionalView.jsx';

const AXIS_HOURS = ['00', '06', '12', '18', '24'];
const SHIFT_TONES = ['idle', 'brand', 'neutral', 'running', 'planned'];

const toPercentOfDay = (minutes) => `${(minutes / DAY_MINUTES) * 100}%`;

/** Shows which hours of the week `shifts` cover, so that gaps stand out. */
export function ShiftWeekChart({ shifts }) {
  const { t } = useTranslation('setup');
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { formatWeekday } = useWeekdayText();
  const getFill = (shift) => ({
    backgroundColor: tones[SHIFT_TONES[shifts.indexOf(shift) % SHIFT_TONES.length]].chart,
  });

  return (
    <Card accessible role="img" aria-label={t('shifts.weekChart')} style={styles.card}>
      {ISO_WEEKDAYS.map((weekday) => (
        <View key={weekday} style={styles.row}>
          <AppText variant="small" color="textMuted" numberOfLines={1} style={styles.weekday}>
            {formatWeekday(weekday)}
          </AppText>
          <DirectionalView direction="ltr" style={styles.track}>
            {listWeekdaySpans(shifts, weekday).map(({ shift, startMinute, endMinute }) => (
              <View
                key={startMinute}
                style={[
                  styles.span,
                  getFill(shift),
                  {
                    start: toPercentOfDay(startMinute),
                    width: toPercentOfDay(endMinute - startMinute),
                  },
                ]}
              />
            ))}
          </DirectionalView>
        </View>
      ))}
      <View style={styles.axis}>
        <DirectionalView direction="ltr" style={styles.hours}>
          {AXIS_HOURS.map((hour) => (
            <AppText
              key={hour}
              variant="small"
              color="textMuted"
              centered
              tabular
              style={styles.hour}
            >
              {hour}
            </AppText>
          ))}
        </DirectionalView>
      </View>
      <View style={styles.legend}>
        {shifts.map((shift) => (
          <View key={shift.id} style={styles.legendItem}>
            <View style={[styles.swatch, getFill(shift)]} />
            <AppText variant="small" color="textSecondary" numberOfLines={1}>
              {shift.name}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const WEEKDAY_WIDTH = 60;
const HOUR_WIDTH = 24;

const createStyles = ({ colors, space }) => ({
  card: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekday: { width: WEEKDAY_WIDTH },
  track: { flex: 1, height: 12, borderRadius: 4, backgroundColor: colors.fill, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0, borderEndWidth: 1, borderColor: colors.card },
  axis: { marginStart: WEEKDAY_WIDTH - HOUR_WIDTH / 2, marginEnd: -HOUR_WIDTH / 2 },
  hours: { flexDirection: 'row', justifyContent: 'space-between' },
  hour: { width: HOUR_WIDTH },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginTop: space.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2, maxWidth: '100%' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
