import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton.jsx';
import { ConfirmDialog } from '../../components/common/ConfirmDialog.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { SignalConnectionDetails } from '../../components/integrations/SignalConnectionDetails.jsx';
import { SignalIntroduction } from '../../components/integrations/SignalIntroduction.jsx';
import { useMessageText } from '../../hooks/common/useMessageText.js';
import { useSignalKey } from '../../hooks/integrations/useSignalKey.js';
import { joinTextParts } from '../../utils/textParts.js';

export function SignalKeyScreen({ route }) {
  const { t } = useTranslation('signals');
  const getMessageText = useMessageText();
  const signalKey = useSignalKey(route.params.machineId);
  const { machine, newKey, pendingAction, setPendingAction, isSaving, error, submit } = signalKey;
  const hasKey = Boolean(machine.has_signal_key || newKey);

  const footer = !hasKey && (
    <>
      {error && <NoticeBanner tone="down" message={getMessageText(error)} />}
      <AppButton large icon="key-outline" label={t('create')} loading={isSaving} onPress={submit} />
    </>
  );

  return (
    <ScreenLayout
      title={t('title')}
      subtitle={joinTextParts([machine.code, machine.name])}
      footer={footer}
    >
      {hasKey ? <SignalConnectionDetails signalKey={signalKey} /> : <SignalIntroduction />}
      {pendingAction && (
        <ConfirmDialog
          destructive
          icon="key-outline"
          title={t(`${pendingAction}.title`)}
          message={t(`${pendingAction}.message`, { code: machine.code })}
          confirmLabel={t(`${pendingAction}.confirm`)}
          loading={isSaving}
          error={error}
          onConfirm={submit}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </ScreenLayout>
  );
}
