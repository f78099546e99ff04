import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton.jsx';
import { ConfirmDialog } from '../../components/common/ConfirmDialog.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { SectionTitle } from '../../components/common/SectionTitle.jsx';
import { EnrolmentOperatorCard } from '../../components/face/EnrolmentOperatorCard.jsx';
import { useFormatters } from '../../hooks/common/useFormatters.js';

/** What is stored for an enrolled operator, with the ways to replace and delete it. */
export function EnrolmentOverview({ enrolment }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { operator, deletion } = enrolment;
  const consent = operator.face_consent;

  const footer = (
    <AppButton
      large
      icon="scan-outline"
      label={t('face:overview.enrolAgain')}
      onPress={enrolment.startReenrolment}
    />
  );

  return (
    <ScreenLayout title={t('face:enrolment.title')} footer={footer}>
      <EnrolmentOperatorCard operator={operator} />
      <SectionTitle title={t('face:overview.heading')} />
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t('face:overview.enrolledAt')}
          subtitle={formatters.formatDateTime(operator.enrolled_at)}
        />
        {consent && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('face:overview.consent')}
            subtitle={t('face:overview.recordedBy', { name: consent.recorded_by_name })}
          />
        )}
        <ListRow
          icon="lock-closed-outline"
          title={t('face:consent.storedTitle')}
          subtitle={t('face:consent.storedMessage')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="down"
          title={t('face:deletion.action')}
          onPress={deletion.start}
        />
      </RowGroup>
      <ConfirmDialog
        visible={deletion.isConfirming}
        destructive
        icon="trash-outline"
        title={t('face:deletion.title')}
        message={t('face:deletion.message', { name: operator.full_name })}
        confirmLabel={t('face:deletion.confirm')}
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.confirm}
        onCancel={deletion.cancel}
      />
    </ScreenLayout>
  );
}
