import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { joinTextParts } from '../../utils/textParts.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { StatFigure } from '../common/StatFigure.jsx';
import { OUTCOME_STYLES } from './importOutcomeStyles.js';

const FIGURE_OUTCOMES = ['create', 'update', 'error'];
const BAR_OUTCOMES = ['create', 'update', 'unchanged', 'skip', 'error'];

/** The `counts` of a preview or of a finished import. */
export function ImportSummaryCard({ counts: { rows, work_orders: workOrders } }) {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormatters();
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const notes = [
    ['summary.newWorkOrders', workOrders?.create],
    ['summary.updatedWorkOrders', workOrders?.update],
    ['summary.unchanged', rows.unchanged],
    ['summary.skipped', rows.skip],
  ]
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }));

  return (
    <Card>
      <View style={styles.figures}>
        {FIGURE_OUTCOMES.map((outcome) => (
          <StatFigure
            key={outcome}
            label={t(`outcomeGroups.${outcome}`)}
            value={formatNumber(rows[outcome])}
            color={rows[outcome] > 0 ? OUTCOME_STYLES[outcome].tone : 'textMuted'}
            style={styles.figure}
          />
        ))}
      </View>
      <View aria-hidden style={styles.bar}>
        {BAR_OUTCOMES.filter((outcome) => rows[outcome] > 0).map((outcome) => (
          <View
            key={outcome}
            style={[
              styles.segment,
              { flex: rows[outcome], backgroundColor: tones[OUTCOME_STYLES[outcome].tone].chart },
            ]}
          />
        ))}
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {joinTextParts(notes)}
        </AppText>
      )}
    </Card>
  );
}

const createStyles = ({ radii, space }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, minWidth: '25%' },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { minWidth: space.xs },
});
