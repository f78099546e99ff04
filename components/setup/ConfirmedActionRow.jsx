import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../hooks/staff/useCallable.js';
import { ConfirmDialog } from '../common/ConfirmDialog.jsx';
import { ListRow } from '../common/ListRow.jsx';

/**
 * A row that asks first, then calls `callableName` with `data`. A refusal shows in the dialog.
 * `textKey` selects the texts `setup:<textKey>.{action,question,confirm}`; `title` replaces the first.
 */
export function ConfirmedActionRow({
  textKey,
  textParams,
  title,
  message,
  icon,
  destructive = false,
  callableName,
  data,
  children,
}) {
  const { t } = useTranslation('setup');
  // The live record can change `textKey` before the call returns, which closes the dialog too.
  const [openDialogKey, setOpenDialogKey] = useState(null);
  const { mutate, reset, isPending, error } = useCallable(callableName, {
    onSuccess: () => setOpenDialogKey(null),
  });

  function openDialog() {
    reset();
    setOpenDialogKey(textKey);
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={destructive ? 'down' : undefined}
        title={title ?? t(`${textKey}.action`)}
        trailing={null}
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={openDialogKey === textKey}
        icon={icon}
        destructive={destructive}
        title={t(`${textKey}.question`, textParams)}
        message={message}
        confirmLabel={t(`${textKey}.confirm`)}
        cancelLabel={t('form.notNow')}
        loading={isPending}
        error={error}
        onConfirm={() => mutate(data)}
        onCancel={() => setOpenDialogKey(null)}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
