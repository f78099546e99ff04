import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { describeImportProblem, getImportRowTitle } from '../../utils/importMessages.js';
import { joinTextParts } from '../../utils/textParts.js';
import { AppText } from '../common/AppText.jsx';
import { TonePill } from '../common/TonePill.jsx';
import { OUTCOME_STYLES } from './importOutcomeStyles.js';

/** Shows the values as they were understood, so that a misread number or date stands out. */
function listValueTexts(t, { formatDate }, values) {
  return [
    values.name,
    values.product,
    values.machine,
    values.badge_no && t('values.badge', { badge: values.badge_no }),
    values.active === false && t('values.inactive'),
    values.qty_planned && t('values.planned', { quantity: values.qty_planned }),
    values.ideal_cycle_sec && t('values.cycle', { seconds: values.ideal_cycle_sec }),
    values.due_date && t('values.due', { date: formatDate(values.due_date, 'short') }),
  ];
}

function listExplanations(t, result) {
  if (result.skip_cause) return [t(`skipCauses.${result.skip_cause}`)];
  if (result.changed_fields) {
    const fields = result.changed_fields.map((name) => t(`fields.${name}`));
    return [t('changedFields', { fields: fields.join(t('listSeparator')) })];
  }
  return result.problems?.map((problem) => describeImportProblem(t, problem)) ?? [];
}

export function ImportResultRow({ result }) {
  const { t } = useTranslation('import');
  const formatters = useFormatters();
  const styles = useThemedStyles(createStyles);
  const { tone, icon } = OUTCOME_STYLES[result.outcome];
  const rowLabel = t('rowNumber', { row: result.row_number });
  const title = getImportRowTitle(result.values);
  const details = joinTextParts([
    title && rowLabel,
    ...listValueTexts(t, formatters, result.values),
  ]);

  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {title || rowLabel}
        </AppText>
        <TonePill tone={tone} icon={icon} label={t(`outcomes.${result.outcome}`)} />
      </View>
      {details !== '' && (
        <AppText variant="caption" color="textMuted" numberOfLines={3}>
          {details}
        </AppText>
      )}
      {listExplanations(t, result).map((explanation) => (
        <AppText key={explanation} variant="caption" weight="medium" color={tone}>
          {explanation}
        </AppText>
      ))}
    </View>
  );
}

const createStyles = ({ space }) => ({
  row: { gap: space.xs, paddingVertical: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
