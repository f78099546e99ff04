import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useKioskTexts } from '../../../hooks/kiosk/useKioskTexts.js';
import {
  selectActiveJobCard,
  selectOpenSession,
  selectSessionOperator,
} from '../../../redux/kiosk/index.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { InitialsAvatar } from '../../common/InitialsAvatar.jsx';

/** Who is checked in and on which card. It renders nothing without a session. */
export function OpenSessionRow() {
  const { t } = useTranslation('kiosk');
  const { formatTime } = useFormatters();
  const { describeJobCard, describeProgress } = useKioskTexts();
  const styles = useThemedStyles(createStyles);
  const session = useSelector(selectOpenSession);
  const operator = useSelector(selectSessionOperator);
  const jobCard = useSelector(selectActiveJobCard);
  if (!operator) return null;

  return (
    <View style={styles.row}>
      <InitialsAvatar name={operator.full_name} />
      <View style={styles.fill}>
        <View style={styles.nameRow}>
          <AppText variant="label" numberOfLines={1} style={styles.fill}>
            {operator.full_name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('idle.since', { time: formatTime(session.check_in_at) })}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {jobCard
            ? joinTextParts([describeJobCard(jobCard), describeProgress(jobCard)])
            : t('idle.noActiveCard')}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderColor: colors.hairline,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  nameRow: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  fill: { flex: 1 },
});
