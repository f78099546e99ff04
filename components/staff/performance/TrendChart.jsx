import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme } from '../../../hooks/common/useTheme.js';
import { getAxisTicks, splitIntoRuns } from '../../../utils/performance/trendGeometry.js';
import { AppText } from '../../common/AppText.jsx';
import { DirectionalView } from '../../common/DirectionalView.jsx';

const CHART_HEIGHT = 132;
const VERTICAL_INSET = 8;
const MAX_DAYS_WITH_WEEKDAYS = 7;
const MAX_DAYS_WITH_DOTS = 31;

const toPointList = (points) => points.map(({ x, y }) => `${x},${y}`).join(' ');

function DateAxis({ days }) {
  const { formatDate } = useFormatters();
  const showsWeekdays = days.length <= MAX_DAYS_WITH_WEEKDAYS;
  const labelledDays = showsWeekdays
    ? days
    : [days[0], days[Math.floor((days.length - 1) / 2)], days[days.length - 1]];

  return (
    <View style={styles.dateAxis}>
      {labelledDays.map(({ date }) => (
        <AppText
          key={date}
          variant="small"
          color="textMuted"
          centered
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={showsWeekdays && styles.fill}
        >
          {formatDate(date, showsWeekdays ? 'weekday' : 'short')}
        </AppText>
      ))}
    </View>
  );
}

/** A line of each day's OEE. `days` are consecutive `{ date, oee }`, and at least one has a figure. */
export function TrendChart({ days, label }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);

  const ticks = getAxisTicks(days.map((day) => day.oee).filter((oee) => oee !== null));
  const [bottom, , top] = ticks;
  const toY = (ratio) =>
    VERTICAL_INSET + ((top - ratio) / (top - bottom)) * (CHART_HEIGHT - 2 * VERTICAL_INSET);
  const runs = splitIntoRuns(
    days.map(({ oee }, index) =>
      oee === null ? null : { x: ((index + 0.5) / days.length) * width, y: toY(oee) },
    ),
  );
  const color = tones.brand.chart;
  const dotRadius = days.length <= MAX_DAYS_WITH_WEEKDAYS ? 4 : 2.5;

  return (
    <DirectionalView direction="ltr" accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.valueAxis}>
        {[...ticks].reverse().map((tick) => (
          <AppText key={tick} variant="small" color="textMuted" tabular allowFontScaling={false}>
            {t('percent', { value: Math.round(tick * 100) })}
          </AppText>
        ))}
      </View>
      <View style={styles.fill} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {ticks.map(toY).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.hairline} />
          ))}
          {runs.map((run, runIndex) => (
            <G key={runIndex}>
              <Polygon
                points={toPointList([
                  { x: run[0].x, y: toY(bottom) },
                  ...run,
                  { x: run[run.length - 1].x, y: toY(bottom) },
                ])}
                fill={color}
                fillOpacity={0.1}
              />
              <Polyline
                points={toPointList(run)}
                fill="none"
                stroke={color}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {(days.length <= MAX_DAYS_WITH_DOTS || run.length === 1) &&
                run.map(({ x, y }, index) => (
                  <Circle key={index} cx={x} cy={y} r={dotRadius} fill={color} />
                ))}
            </G>
          ))}
        </Svg>
        <DateAxis days={days} />
      </View>
    </DirectionalView>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8 },
  valueAxis: { height: CHART_HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  fill: { flex: 1 },
});
