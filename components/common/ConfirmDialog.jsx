import { useTranslation } from 'react-i18next';
import { useMessageText } from '../../hooks/common/useMessageText.js';
import { ModalDialog } from './ModalDialog.jsx';
import { NoticeBanner } from './NoticeBanner.jsx';

/** Asks before an action. It shows `error` and stays open when the action fails. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const getMessageText = useMessageText();
  const actions = [
    { label: cancelLabel ?? t('actions.cancel'), variant: 'secondary', onPress: () => onCancel() },
    {
      label: confirmLabel,
      variant: destructive ? 'danger' : 'primary',
      loading,
      onPress: () => onConfirm(),
    },
  ];
  return (
    <ModalDialog
      tone={destructive ? 'down' : 'brand'}
      actions={actions}
      onClose={() => onCancel()}
      {...dialogProps}
    >
      {children}
      {error ? <NoticeBanner tone="down" message={getMessageText(error)} /> : null}
    </ModalDialog>
  );
}
