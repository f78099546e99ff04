import { formatPairingCode, SECOND_MS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { FIXED_COLORS } from '../../constants/colors.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useNow } from '../../hooks/common/useNow.js';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { EmptyState } from '../common/EmptyState.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { RowGroup } from '../common/RowGroup.jsx';
import { TonePill } from '../common/TonePill.jsx';

const INSTRUCTION_ICONS = { open: 'tablet-landscape-outline', scan: 'qr-code-outline' };

/** Shows a pairing code and how to use it until `expiresAt`, and then offers `renewAction`. */
export function PairingCodeCard({ code, expiresAt, renewAction }) {
  const { t } = useTranslation('setup');
  const { formatTimer } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const remainingMs = expiresAt - useNow(SECOND_MS);

  if (remainingMs <= 0) {
    return (
      <Card>
        <EmptyState
          icon="timer-outline"
          tone="idle"
          title={t('pairing.expiredTitle')}
          message={t('pairing.expiredMessage')}
          action={renewAction}
        />
      </Card>
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t('pairing.qrLabel')} style={styles.quietZone}>
          <QRCode
            value={code}
            size={184}
            color={FIXED_COLORS.black}
            backgroundColor={FIXED_COLORS.white}
          />
        </View>
        <AppText variant="figure" selectable centered tabular style={styles.code}>
          {formatPairingCode(code)}
        </AppText>
        <TonePill
          tone="brand"
          icon="timer-outline"
          label={t('pairing.expiresIn', { time: formatTimer(remainingMs) })}
        />
      </Card>
      <RowGroup>
        {Object.entries(INSTRUCTION_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`pairing.steps.${name}.title`)}
            subtitle={t(`pairing.steps.${name}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const createStyles = ({ radii, space }) => ({
  card: { alignItems: 'center' },
  quietZone: { padding: space.xxl, borderRadius: radii.tile, backgroundColor: FIXED_COLORS.white },
  code: { letterSpacing: 0, writingDirection: 'ltr' },
});
