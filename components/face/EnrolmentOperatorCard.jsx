import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { InitialsAvatar } from '../common/InitialsAvatar.jsx';
import { TonePill } from '../common/TonePill.jsx';

export function EnrolmentOperatorCard({ operator }) {
  const { t } = useTranslation();
  const pill = operator.enrolled_at
    ? { tone: 'running', icon: 'checkmark-circle', label: t('face:enrolment.enrolled') }
    : { tone: 'idle', icon: 'alert-circle', label: t('face:enrolment.notEnrolled') };

  return (
    <Card style={styles.card}>
      <InitialsAvatar name={operator.full_name} size={56} />
      <View style={styles.texts}>
        <AppText variant="heading">{operator.full_name}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted">
            {t('face:enrolment.badge', { badge: operator.badge_no })}
          </AppText>
          <TonePill {...pill} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: SPACE.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
