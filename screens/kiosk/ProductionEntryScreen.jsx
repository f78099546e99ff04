import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EntryFields } from '../../components/kiosk/entry/EntryFields.jsx';
import { EntryPad } from '../../components/kiosk/entry/EntryPad.jsx';
import { EntryQuestion } from '../../components/kiosk/entry/EntryQuestion.jsx';
import { FinishCardDialog } from '../../components/kiosk/entry/FinishCardDialog.jsx';
import { JobCardHeader } from '../../components/kiosk/entry/JobCardHeader.jsx';
import { WorkActionBar } from '../../components/kiosk/frame/WorkActionBar.jsx';
import { WorkFrame } from '../../components/kiosk/frame/WorkFrame.jsx';
import { WorkNotice } from '../../components/kiosk/frame/WorkNotice.jsx';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { useIsPortrait } from '../../hooks/kiosk/useIsPortrait.js';
import { useProductionEntry } from '../../hooks/kiosk/useProductionEntry.js';

export function ProductionEntryScreen() {
  const { t } = useTranslation('kiosk');
  const isPortrait = useIsPortrait();
  const { isCompact } = useTheme();
  const styles = useThemedStyles(createStyles);
  const entry = useProductionEntry();
  const { jobCard, isActive, form, submission, notice } = entry;
  // A small tablet has room for the notice or the card's header, not both.
  const hasHeader = isActive && !(notice && isCompact);

  const actions = [
    { icon: 'albums-outline', label: t('jobCards.action'), onPress: entry.leaveJobCard },
    {
      icon: 'flag-outline',
      label: t('finishCard.action'),
      disabled: !isActive,
      onPress: () => entry.setIsConfirmingFinish(true),
    },
  ];

  return (
    <WorkFrame>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.form, !isPortrait && styles.landscapeForm]}
      >
        <View style={[styles.fields, !isPortrait && styles.sideFields]}>
          {notice && <WorkNotice {...notice} />}
          {hasHeader && <JobCardHeader jobCard={jobCard} />}
          <EntryFields
            form={form}
            canRepeat={isActive && !form.hasQuantity}
            onRepeat={submission.repeatEntry}
          />
        </View>
        <EntryPad
          form={form}
          blockedReason={entry.blockedReason}
          onSubmit={submission.submitDraft}
          style={!isPortrait && styles.sidePad}
        />
      </ScrollView>
      <WorkActionBar actions={actions} />
      {isActive && submission.question && (
        <EntryQuestion submission={submission} jobCard={jobCard} />
      )}
      {entry.isConfirmingFinish && (
        <FinishCardDialog
          jobCard={jobCard}
          onConfirm={entry.finishCard}
          onCancel={() => entry.setIsConfirmingFinish(false)}
        />
      )}
    </WorkFrame>
  );
}

const createStyles = ({ sizes, space, isCompact }) => ({
  form: { flexGrow: 1, gap: sizes.gap },
  landscapeForm: { flexDirection: 'row', width: '100%' },
  fields: { flexGrow: 1, gap: isCompact ? space.sm : space.md },
  sideFields: { flex: 1 },
  sidePad: { width: '31%' },
});
