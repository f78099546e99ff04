import { FormikProvider } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandedPage } from '../../components/auth/BrandedPage.jsx';
import { EmailField } from '../../components/auth/EmailField.jsx';
import { AppButton } from '../../components/common/AppButton.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { Card } from '../../components/common/Card.jsx';
import { FormErrorNotice } from '../../components/common/form/FormErrorNotice.jsx';
import { FormSubmitButton } from '../../components/common/form/FormSubmitButton.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { LanguageSheet } from '../../components/common/LanguageSheet.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { SPACE } from '../../constants/theme.js';
import { useSignInForm } from '../../hooks/auth/useSignInForm.js';
import { AUTH_ROUTES } from '../../navigation/routes/appRoutes.js';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const form = useSignInForm();
  const passwordRef = useRef(null);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  const languageButton = (
    <IconButton
      icon="globe-outline"
      label={t('common:language')}
      onPress={() => setIsLanguageSheetOpen(true)}
    />
  );
  const showPasswordButton = (
    <IconButton
      variant="plain"
      color="textMuted"
      icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
      label={isPasswordShown ? t('signIn.hidePassword') : t('signIn.showPassword')}
      onPress={() => setIsPasswordShown(!isPasswordShown)}
    />
  );

  return (
    <BrandedPage headerAction={languageButton}>
      <View style={styles.heading}>
        <AppText role="heading" variant="display">
          {t('signIn.title')}
        </AppText>
        <AppText color="textSecondary">{t('signIn.subtitle')}</AppText>
      </View>
      <FormikProvider value={form}>
        <Card>
          <EmailField returnKeyType="next" onSubmitEditing={() => passwordRef.current.focus()} />
          <FormTextField
            ref={passwordRef}
            name="password"
            label={t('signIn.password')}
            icon="lock-closed-outline"
            secureTextEntry={!isPasswordShown}
            autoCapitalize="none"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
            trailing={showPasswordButton}
          />
          <FormErrorNotice />
          <FormSubmitButton
            label={form.status?.error ? t('common:actions.retry') : t('signIn.submit')}
          />
          <AppButton
            variant="plain"
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate(AUTH_ROUTES.passwordReset, { email: form.values.email })
            }
          />
        </Card>
      </FormikProvider>
      <RowGroup>
        <ListRow
          icon="tablet-landscape-outline"
          tone="brand"
          title={t('pairing.title')}
          subtitle={t('pairing.subtitle')}
          onPress={() => navigation.navigate(AUTH_ROUTES.pairing)}
        />
      </RowGroup>
      <LanguageSheet visible={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </BrandedPage>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.xs } });
