import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useApprovalPinEntry } from '../../../hooks/kiosk/useApprovalPinEntry.js';
import { useIsPortrait } from '../../../hooks/kiosk/useIsPortrait.js';
import { AppButton } from '../../common/AppButton.jsx';
import { AppText } from '../../common/AppText.jsx';
import { ChoiceChip } from '../../common/ChoiceChip.jsx';
import { ModalBackdrop } from '../../common/ModalBackdrop.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';
import { CallSupervisorButton } from '../CallSupervisorButton.jsx';
import { ApprovalPinPad } from './ApprovalPinPad.jsx';

/** A supervisor picks their name and types their PIN. `onApprove` gets `{ uid, display_name }`. */
export function ApprovalDialog({ title, message, onApprove, onCancel }) {
  const { t } = useTranslation('kiosk');
  const isPortrait = useIsPortrait();
  const styles = useThemedStyles(createStyles);
  const pinEntry = useApprovalPinEntry({ onApprove });
  const { approvers, approverUid, selectApprover } = pinEntry;

  return (
    <ModalBackdrop onClose={onCancel} style={styles.backdrop}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, isPortrait ? styles.portrait : styles.landscape]}
      >
        <View style={styles.request}>
          <ScrollView contentContainerStyle={styles.requestContent}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
            {approvers.length === 0 ? (
              <NoticeBanner
                tone="idle"
                title={t('approval.noApprovers.title')}
                message={t('approval.noApprovers.message')}
              />
            ) : (
              <AppText variant="label">{t('approval.whoApproves')}</AppText>
            )}
            <View role="radiogroup" style={styles.wrappingRow}>
              {approvers.map(({ uid, display_name: name }) => (
                <ChoiceChip
                  key={uid}
                  label={name}
                  icon={uid === approverUid ? 'checkmark' : undefined}
                  selected={uid === approverUid}
                  onPress={() => selectApprover(uid)}
                />
              ))}
            </View>
          </ScrollView>
          <View style={styles.wrappingRow}>
            <AppButton
              variant="secondary"
              label={t('common:actions.cancel')}
              onPress={onCancel}
              style={styles.action}
            />
            <CallSupervisorButton style={styles.action} />
          </View>
        </View>
        <View style={[styles.pad, !isPortrait && styles.sidePad]}>
          <ApprovalPinPad pinEntry={pinEntry} />
        </View>
      </View>
    </ModalBackdrop>
  );
}

const createStyles = ({ colors, radii, sizes, space }) => ({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  dialog: {
    width: '100%',
    maxHeight: '100%',
    gap: space.xxl,
    padding: sizes.gap + space.md,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  landscape: { flexDirection: 'row', maxWidth: 900, height: 540 },
  portrait: { maxWidth: 560, height: 860 },
  request: { flex: 1, gap: space.md },
  requestContent: { gap: space.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
  pad: { gap: space.md },
  sidePad: { width: 340 },
});
