import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { ModalDialog } from '../../components/common/ModalDialog.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { UnsubmittedNotice } from '../../components/kiosk/entry/UnsubmittedNotice.jsx';
import { WorkFrame } from '../../components/kiosk/frame/WorkFrame.jsx';
import { SessionSummaryCard } from '../../components/kiosk/SessionSummaryCard.jsx';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { useCheckOut } from '../../hooks/kiosk/useCheckOut.js';
import { useKioskTexts } from '../../hooks/kiosk/useKioskTexts.js';

export function CheckOutScreen() {
  const { t } = useTranslation('kiosk');
  const { formatTime } = useFormatters();
  const { describeJobCard } = useKioskTexts();
  const styles = useThemedStyles(createStyles);
  const { now, machine, session, summary, firstName, jobCard, ...checkOut } = useCheckOut();

  const downtimeAnswers = [
    {
      variant: 'secondary',
      label: t('checkOut.stillDown.no'),
      onPress: () => checkOut.answerDowntimeQuestion({ isMachineStillDown: false }),
    },
    {
      variant: 'danger',
      label: t('checkOut.stillDown.yes'),
      onPress: () => checkOut.answerDowntimeQuestion({ isMachineStillDown: true }),
    },
  ];

  return (
    <WorkFrame>
      <View style={styles.column}>
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.summary}>
          <View>
            <AppText role="heading" variant="display">
              {t('checkOut.title', { name: firstName })}
            </AppText>
            <AppText variant="button" weight="regular" color="textSecondary">
              {t('checkOut.checkedIn', {
                time: formatTime(session.check_in_at),
                machine: machine.code,
              })}
            </AppText>
          </View>
          <UnsubmittedNotice />
          <SessionSummaryCard session={session} summary={summary} now={now} />
          {jobCard && (
            <NoticeBanner
              message={t('checkOut.cardPauses', {
                jobCard: describeJobCard(jobCard),
                done: jobCard.qty_good,
                planned: jobCard.qty_planned,
              })}
            />
          )}
        </ScrollView>
        <View style={styles.actions}>
          <AppButton
            large
            variant="secondary"
            label={t('checkOut.keepWorking')}
            onPress={checkOut.keepWorking}
            style={styles.keepWorking}
          />
          <AppButton
            large
            label={t('checkOut.confirm')}
            onPress={checkOut.confirmCheckOut}
            style={styles.confirm}
          />
        </View>
      </View>
      <ModalDialog
        visible={checkOut.isAskingAboutDowntime}
        icon="stop-circle-outline"
        tone="down"
        title={t('checkOut.stillDown.title')}
        message={t('checkOut.stillDown.message', { reason: checkOut.reasonLabel })}
        actions={downtimeAnswers}
        onClose={checkOut.cancelQuestion}
      />
    </WorkFrame>
  );
}

const createStyles = ({ sizes, space }) => ({
  column: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: sizes.gap,
    width: '100%',
    maxWidth: 940,
  },
  scrollView: { flexGrow: 0 },
  summary: { gap: sizes.gap },
  actions: { flexDirection: 'row', gap: space.md },
  keepWorking: { flex: 2 },
  confirm: { flex: 3 },
});
