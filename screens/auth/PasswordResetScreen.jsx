import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AUTH_PAGE_WIDTH } from '../../components/auth/BrandedPage.jsx';
import { EmailField } from '../../components/auth/EmailField.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { Card } from '../../components/common/Card.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { FormErrorNotice } from '../../components/common/form/FormErrorNotice.jsx';
import { FormSubmitButton } from '../../components/common/form/FormSubmitButton.jsx';
import { IconChip } from '../../components/common/IconChip.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { usePasswordResetForm } from '../../hooks/auth/usePasswordResetForm.js';

export function PasswordResetScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { form, sentToEmail } = usePasswordResetForm(route.params.email);

  return (
    <ScreenLayout title={t('reset.title')} maxWidth={AUTH_PAGE_WIDTH}>
      {sentToEmail ? (
        <EmptyState
          icon="mail-open-outline"
          tone="running"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email: sentToEmail })}
          action={{ label: t('reset.backToSignIn'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <FormikProvider value={form}>
          <Card>
            <IconChip icon="key-outline" tone="brand" size={48} />
            <AppText color="textSecondary">{t('reset.message')}</AppText>
            <EmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
            <FormErrorNotice />
            <FormSubmitButton label={t('reset.submit')} />
          </Card>
        </FormikProvider>
      )}
    </ScreenLayout>
  );
}
