import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';
import { InitialsAvatar } from '../../common/InitialsAvatar.jsx';
import { TonePill } from '../../common/TonePill.jsx';

export function ProfileCard({ user, plantName }) {
  const { t } = useTranslation();
  const roleLabel = joinTextParts([t(`roles.${user.role}`), plantName]);
  return (
    <Card style={styles.card}>
      <InitialsAvatar name={user.display_name} size={72} />
      <AppText variant="title" centered>
        {user.display_name}
      </AppText>
      <AppText color="textSecondary" centered style={styles.email}>
        {user.email}
      </AppText>
      <TonePill tone="brand" label={roleLabel} style={styles.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xl },
  email: { maxWidth: '100%' },
  pill: { maxWidth: '100%', marginTop: SPACE.xs },
});
