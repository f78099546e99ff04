import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton.jsx';
import { SwitchRow } from '../../components/common/form/FormSwitchField.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { SectionTitle } from '../../components/common/SectionTitle.jsx';
import { EnrolmentOperatorCard } from '../../components/face/EnrolmentOperatorCard.jsx';

/** What the operator is told, and the record of their agreement. The camera is still off. */
export function EnrolmentConsent({ enrolment }) {
  const { t } = useTranslation();
  const { operator, hasConsent } = enrolment;

  const footer = (
    <>
      <RowGroup>
        <SwitchRow
          label={t('face:consent.agrees')}
          hint={t('face:consent.agreesHint')}
          value={hasConsent}
          onChange={enrolment.setHasConsent}
        />
      </RowGroup>
      <AppButton
        large
        icon="camera-outline"
        label={t('face:consent.start')}
        disabled={!hasConsent}
        onPress={enrolment.startCapture}
      />
    </>
  );

  return (
    <ScreenLayout title={t('face:enrolment.title')} footer={footer}>
      <EnrolmentOperatorCard operator={operator} />
      {enrolment.isEnrolled && <NoticeBanner message={t('face:consent.replaces')} />}
      <SectionTitle title={t('face:consent.heading')} />
      <RowGroup>
        <ListRow
          icon="scan-outline"
          title={t('face:consent.purposeTitle')}
          subtitle={t('face:consent.purposeMessage')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('face:consent.storedTitle')}
          subtitle={t('face:consent.storedMessage')}
        />
        <ListRow
          icon="hand-left-outline"
          title={t('face:consent.choiceTitle')}
          subtitle={t('face:consent.choiceMessage')}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
