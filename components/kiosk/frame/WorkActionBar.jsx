import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useActionBarDensity } from '../../../hooks/kiosk/useActionBarDensity.js';
import { useDowntimeSheet } from '../../../hooks/kiosk/useDowntimeSheet.js';
import { useOpenDowntime } from '../../../hooks/kiosk/useOpenDowntime.js';
import { KIOSK_ROUTES } from '../../../navigation/routes/kioskRoutes.js';
import { AppButton } from '../../common/AppButton.jsx';
import { AppText } from '../../common/AppText.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';
import { CallSupervisorButton } from '../CallSupervisorButton.jsx';
import { DowntimeTimer } from '../downtime/DowntimeTimer.jsx';

/** The largest font scale at which two lines fit the height of a button. */
const TWO_LINE_FONT_SCALE = 1.1;

function DowntimeButtons() {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  const { isOpen, openSheet, endOpenDowntime } = useDowntimeSheet();
  const { downtime, reasonLabel } = useOpenDowntime();

  if (!downtime || isOpen) {
    return (
      <AppButton
        variant="danger"
        icon="stop-circle-outline"
        label={t('downtime.action')}
        onPress={() => openSheet()}
      />
    );
  }
  return (
    <>
      <TouchSurface
        label={t('downtime.running', { reason: reasonLabel })}
        onPress={() => openSheet()}
        style={styles.runningDowntime}
      >
        <AppText
          variant="small"
          weight="semibold"
          color="down"
          numberOfLines={1}
          maxFontSizeMultiplier={TWO_LINE_FONT_SCALE}
        >
          {reasonLabel}
        </AppText>
        <DowntimeTimer
          downtime={downtime}
          variant="heading"
          weight="bold"
          maxFontSizeMultiplier={TWO_LINE_FONT_SCALE}
        />
      </TouchSurface>
      <AppButton
        variant="danger"
        icon="play-outline"
        label={t('downtime.end')}
        onPress={endOpenDowntime}
      />
    </>
  );
}

/** The actions of every work screen. `actions` hold the props of the screen's own buttons. */
export function WorkActionBar({ actions = [] }) {
  const { t } = useTranslation('kiosk');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { hasIcons, hasCallLabel } = useActionBarDensity({ hasScreenActions: actions.length > 0 });

  return (
    <View style={styles.bar}>
      <DowntimeButtons />
      {actions.map((action) => (
        <AppButton
          key={action.label}
          variant="secondary"
          {...action}
          icon={hasIcons ? action.icon : null}
        />
      ))}
      <CallSupervisorButton isIconOnly={!hasCallLabel} />
      <AppButton
        variant="secondary"
        icon={hasIcons ? 'log-out-outline' : null}
        label={t('checkOut.action')}
        onPress={() => navigation.navigate(KIOSK_ROUTES.checkOut)}
        style={styles.checkOut}
      />
    </View>
  );
}

const createStyles = ({ tones, radii, space, isCompact }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: isCompact ? space.sm : space.md },
  checkOut: { marginStart: 'auto' },
  runningDowntime: {
    justifyContent: 'center',
    maxWidth: isCompact ? 150 : 170,
    paddingHorizontal: space.lg,
    backgroundColor: tones.down.tint,
    borderColor: tones.down.text,
    borderRadius: radii.tile,
    borderWidth: 2,
  },
});
