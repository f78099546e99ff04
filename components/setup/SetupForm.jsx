import { FormikProvider } from 'formik';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { FormErrorNotice } from '../common/form/FormErrorNotice.jsx';
import { FormSubmitButton } from '../common/form/FormSubmitButton.jsx';
import { NoticeBanner } from '../common/NoticeBanner.jsx';
import { ScreenLayout } from '../common/ScreenLayout.jsx';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard.jsx';

/** The screen around a form from `useSetupForm`: its submit button, errors and leaving guard. */
export function SetupForm({ form, submitLabel, isArchived = false, children, ...layoutProps }) {
  const { t } = useTranslation('setup');
  const hasFieldErrors = form.submitCount > 0 && !form.isValid;
  const footer = (
    <>
      <FormErrorNotice />
      {hasFieldErrors && (
        <AppText variant="caption" color="down" centered>
          {t('form.checkFields')}
        </AppText>
      )}
      <FormSubmitButton label={submitLabel ?? t('common:actions.save')} />
    </>
  );

  return (
    <FormikProvider value={form}>
      <ScreenLayout footer={footer} {...layoutProps}>
        {isArchived && (
          <NoticeBanner tone="neutral" icon="archive-outline" message={t('archive.notice')} />
        )}
        {children}
      </ScreenLayout>
      <UnsavedChangesGuard hasChanges={form.hasChanges} />
    </FormikProvider>
  );
}

export function FieldCard({ children }) {
  return <Card style={styles.card}>{children}</Card>;
}

/** Sets short fields side by side, in equal widths. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  row: { flexDirection: 'row', gap: SPACE.md },
  cell: { flex: 1 },
});
