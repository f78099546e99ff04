import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AUTH_PAGE_WIDTH } from '../../components/auth/BrandedPage.jsx';
import { PairingCodeScanner } from '../../components/auth/PairingCodeScanner.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { Card } from '../../components/common/Card.jsx';
import { FormErrorNotice } from '../../components/common/form/FormErrorNotice.jsx';
import { FormSubmitButton } from '../../components/common/form/FormSubmitButton.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { IconChip } from '../../components/common/IconChip.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { usePairingForm } from '../../hooks/auth/usePairingForm.js';

export function PairingScreen() {
  const { t } = useTranslation('auth');
  const { form, submitScannedCode } = usePairingForm();

  return (
    <ScreenLayout title={t('pairing.title')} maxWidth={AUTH_PAGE_WIDTH}>
      <Card>
        <IconChip icon="tablet-landscape-outline" tone="brand" size={48} />
        <AppText color="textSecondary">{t('pairing.instructions')}</AppText>
        <PairingCodeScanner onScan={submitScannedCode} />
      </Card>
      <FormikProvider value={form}>
        <Card>
          <FormTextField
            name="code"
            label={t('pairing.code')}
            placeholder="XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
          <FormErrorNotice />
          <FormSubmitButton label={t('pairing.submit')} />
        </Card>
      </FormikProvider>
    </ScreenLayout>
  );
}
