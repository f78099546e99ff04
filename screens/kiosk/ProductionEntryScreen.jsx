import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EntryFields } from '../../components/kiosk/entry/EntryFields.jsx';
import { EntryLayout } from '../../components/kiosk/entry/EntryLayout.jsx';
import { EntryPad } from '../../components/kiosk/entry/EntryPad.jsx';
import { EntryQuestion } from '../../components/kiosk/entry/EntryQuestion.jsx';
import { FinishCardDialog } from '../../components/kiosk/entry/FinishCardDialog.jsx';
import { JobCardHeader } from '../../components/kiosk/entry/JobCardHeader.jsx';
import { WorkActionBar } from '../../components/kiosk/frame/WorkActionBar.jsx';
import { WorkFrame } from '../../components/kiosk/frame/WorkFrame.jsx';
import { WorkNotice } from '../../components/kiosk/frame/WorkNotice.jsx';
import { useTheme } from '../../hooks/common/useTheme.js';
import { useProductionEntry } from '../../hooks/kiosk/useProductionEntry.js';

export function ProductionEntryScreen() {
  const { t } = useTranslation('kiosk');
  const { isCompact } = useTheme();
  const { fontScale } = useWindowDimensions();
  const entry = useProductionEntry();
  const { jobCard, isActive, form, submission, notice } = entry;
  // A small tablet or large text leaves room for the notice or the card's header, not both.
  const hasRoomForBoth = !isCompact && fontScale <= 1;
  const hasHeader = isActive && (!notice || hasRoomForBoth);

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
      <EntryLayout
        fields={
          <>
            {notice && <WorkNotice {...notice} />}
            {hasHeader && <JobCardHeader jobCard={jobCard} />}
            <EntryFields
              form={form}
              canRepeat={isActive && !form.hasQuantity}
              onRepeat={submission.repeatEntry}
            />
          </>
        }
        pad={
          <EntryPad
            form={form}
            blockedReason={entry.blockedReason}
            onSubmit={submission.submitDraft}
          />
        }
      />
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
