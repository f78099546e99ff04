import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton.jsx';
import { ConfirmDialog } from '../../components/common/ConfirmDialog.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { QueryStateView } from '../../components/common/QueryStateView.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { SignalConnectionDetails } from '../../components/integrations/SignalConnectionDetails.jsx';
import { SignalIntroduction } from '../../components/integrations/SignalIntroduction.jsx';
import { useMessageText } from '../../hooks/common/useMessageText.js';
import { useSignalKey } from '../../hooks/integrations/useSignalKey.js';

export function SignalKeyScreen({ route }) {
  const { t } = useTranslation('signals');
  const getMessageText = useMessageText();
  const signalKey = useSignalKey(route.params.machineId);
  const { query, machine, newKey, pendingAction, setPendingAction, isSaving, error, submit } =
    signalKey;
  const hasKey = Boolean(machine?.has_signal_key || newKey);

  const footer = machine && !hasKey && (
    <>
      {error && <NoticeBanner tone="down" message={getMessageText(error)} />}
      <AppButton large icon="key-outline" label={t('create')} loading={isSaving} onPress={submit} />
    </>
  );

  return (
    <ScreenLayout
      title={t('title')}
      subtitle={machine && `${machine.code} · ${machine.name}`}
      footer={footer}
    >
      <QueryStateView query={query}>
        {hasKey ? <SignalConnectionDetails signalKey={signalKey} /> : <SignalIntroduction />}
      </QueryStateView>
      {pendingAction && (
        <ConfirmDialog
          visible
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
