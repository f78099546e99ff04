import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog.jsx';

/** Asks before the screen is left, by button, gesture or Android's back, while `hasChanges`. */
export function UnsavedChangesGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      destructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keep')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
