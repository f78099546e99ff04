import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { NoticeBanner } from '../common/NoticeBanner.jsx';
import { RowGroup } from '../common/RowGroup.jsx';
import { SectionTitle } from '../common/SectionTitle.jsx';
import { CopyableValue } from './CopyableValue.jsx';
import { SignalStatusCard } from './SignalStatusCard.jsx';

/** What a gateway needs, for a machine that has a key. `signalKey` comes from `useSignalKey`. */
export function SignalConnectionDetails({ signalKey }) {
  const { t } = useTranslation('signals');
  const { machine, newKey, endpointUrl, copyText, copyTestCommand, setPendingAction } = signalKey;

  return (
    <>
      <SignalStatusCard signal={machine.signal} />
      <SectionTitle title={t('gatewaySettings')} />
      {newKey && (
        <NoticeBanner tone="idle" title={t('newKey.title')} message={t('newKey.message')} />
      )}
      <RowGroup>
        {newKey && <CopyableValue label={t('key')} value={newKey} onCopy={copyText} />}
        <CopyableValue label={t('address')} value={endpointUrl} onCopy={copyText} />
        <CopyableValue label={t('machineId')} value={machine.id} onCopy={copyText} />
        {newKey && (
          <ListRow
            icon="terminal-outline"
            title={t('testCommand.title')}
            subtitle={t('testCommand.hint')}
            trailing={null}
            onPress={copyTestCommand}
          />
        )}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        {t('sendingHint')}
      </AppText>
      <SectionTitle title={t('key')} />
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={t('replace.action')}
          subtitle={t('replace.hint')}
          onPress={() => setPendingAction('replace')}
        />
        <ListRow
          icon="close-circle-outline"
          tone="down"
          title={t('revoke.action')}
          subtitle={t('revoke.hint')}
          onPress={() => setPendingAction('revoke')}
        />
      </RowGroup>
    </>
  );
}
