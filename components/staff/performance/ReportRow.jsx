import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { joinSpokenParts } from '../../../utils/textParts.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { ProgressBar } from '../../common/ProgressBar.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';

/** Five columns fit a small phone up to this font scale. */
export const TABLE_MAX_FONT_SCALE = 1.1;

/** The columns under each row's name. `weight` is a column's share of the width. */
export const TABLE_COLUMNS = [
  { field: 'availability', tone: 'planned', isRatio: true, weight: 1 },
  { field: 'performance', tone: 'planned', isRatio: true, weight: 1 },
  { field: 'quality', tone: 'planned', isRatio: true, weight: 1 },
  { field: 'good', tone: 'running', isRatio: false, weight: 1.15 },
  { field: 'unplanned_downtime_min', tone: 'down', isRatio: false, weight: 1.15 },
];

/** `maxValues` has the table's largest value of each column that is not a ratio. */
export function ReportRow({ row, maxValues, onPress }) {
  const { t } = useTranslation('performance');
  const { formatNumber, formatPercent } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const cells = TABLE_COLUMNS.map((column) => {
    const value = row[column.field];
    return column.isRatio
      ? { ...column, text: formatPercent(value), ratio: value }
      : {
          ...column,
          text: formatNumber(Math.round(value)),
          ratio: value / (maxValues[column.field] || 1),
        };
  });
  const label = joinSpokenParts([
    row.name,
    `${t('figures.oee')} ${formatPercent(row.oee)}`,
    ...cells.map(({ field, text }) => `${t(`table.spoken.${field}`)} ${text}`),
  ]);

  return (
    <TouchSurface label={label} onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <AppText variant="label" numberOfLines={2} style={styles.name}>
          {row.name}
        </AppText>
        <ProgressBar ratio={row.oee} style={styles.oeeBar} />
        <View style={styles.oee}>
          <AppText variant="label" tabular>
            {formatPercent(row.oee)}
          </AppText>
          <AppIcon name="chevron-forward" size={14} color="textMuted" />
        </View>
      </View>
      <View style={styles.cells}>
        {cells.map(({ field, text, ratio, tone, weight }) => (
          <View key={field} style={[styles.cell, { flex: weight }]}>
            <AppText
              variant="small"
              color="textSecondary"
              tabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
            >
              {text}
            </AppText>
            <ProgressBar ratio={ratio} tone={tone} height={3} />
          </View>
        ))}
      </View>
    </TouchSurface>
  );
}

const createStyles = ({ colors, space }) => ({
  row: {
    gap: 6,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 6 },
  oeeBar: { flex: 5 },
  oee: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: 72,
  },
  cells: { flexDirection: 'row', gap: space.xs },
  cell: { gap: 3 },
});
