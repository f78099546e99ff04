import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton.jsx';
import { ConfirmDialog } from '../../components/common/ConfirmDialog.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { FormErrorNotice } from '../../components/common/form/FormErrorNotice.jsx';
import { FormSelectField } from '../../components/common/form/FormSelectField.jsx';
import { FormSubmitButton } from '../../components/common/form/FormSubmitButton.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { PairingCodeCard } from '../../components/setup/PairingCodeCard.jsx';
import { FieldCard } from '../../components/setup/SetupForm.jsx';
import { UnsentItemsNotice } from '../../components/setup/UnsentItemsNotice.jsx';
import { SETUP_ICONS } from '../../constants/setupIcons.js';
import { useKioskPairingForm } from '../../hooks/setup/useKioskPairingForm.js';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';

function PairingForm({ pairing, machineCode }) {
  const { t } = useTranslation('setup');
  const { machineOptions, currentKiosk } = pairing;
  return (
    <>
      <FieldCard>
        <FormSelectField name="machine_id" label={t('fields.machine')} options={machineOptions} />
        <FormTextField
          name="device_label"
          label={t('fields.deviceLabel')}
          hint={t('pairing.labelHint')}
        />
      </FieldCard>
      {currentKiosk && (
        <NoticeBanner
          message={t('pairing.replaces', { code: machineCode, label: currentKiosk.device_label })}
        />
      )}
      {currentKiosk && <UnsentItemsNotice kiosk={currentKiosk} />}
      <FormErrorNotice />
      <FormSubmitButton icon="qr-code-outline" label={t('pairing.showCode')} />
      <AppButton
        variant="secondary"
        icon={SETUP_ICONS.kiosks}
        label={t('pairing.thisDevice.action')}
        onPress={pairing.openDeviceDialog}
      />
      <ConfirmDialog
        icon={SETUP_ICONS.kiosks}
        title={t('pairing.thisDevice.question', { code: machineCode })}
        message={t('pairing.thisDevice.message')}
        confirmLabel={t('pairing.thisDevice.confirm')}
        {...pairing.deviceDialog}
      />
    </>
  );
}

function IssuedCode({ pairing: { form, issuedCode } }) {
  const { t } = useTranslation('setup');
  const renewAction = {
    label: t('pairing.newCode'),
    loading: form.isSubmitting,
    onPress: () => form.submitForm(),
  };
  return (
    <>
      <PairingCodeCard
        code={issuedCode.code}
        expiresAt={issuedCode.expiresAt}
        renewAction={renewAction}
      />
      <FormErrorNotice />
    </>
  );
}

export function PairKioskScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const { machinesById } = usePlantData();
  const pairing = useKioskPairingForm();
  const machineCode = machinesById[pairing.form.values.machine_id]?.code;

  function renderStep() {
    if (pairing.machineOptions.length === 0) {
      return (
        <EmptyState
          icon={SETUP_ICONS.machines}
          title={t('machines.emptyTitle')}
          message={t('pairing.needsMachine')}
          action={{
            label: t('machines.addFirst'),
            icon: 'add',
            onPress: () => navigation.navigate(SETUP_ROUTES.machineForm),
          }}
        />
      );
    }
    if (!pairing.issuedCode) return <PairingForm pairing={pairing} machineCode={machineCode} />;
    if (!pairing.issuedCode.isUsed) return <IssuedCode pairing={pairing} />;
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="running"
        title={t('pairing.pairedTitle', { code: machineCode })}
        message={t('pairing.pairedMessage')}
        action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <FormikProvider value={pairing.form}>
      <ScreenLayout title={t('kiosks.add')} subtitle={pairing.issuedCode && machineCode}>
        {renderStep()}
      </ScreenLayout>
    </FormikProvider>
  );
}
