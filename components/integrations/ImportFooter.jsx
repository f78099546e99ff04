import { useTranslation } from 'react-i18next';
import { useMessageText } from '../../hooks/common/useMessageText.js';
import { AppButton } from '../common/AppButton.jsx';
import { AppText } from '../common/AppText.jsx';
import { NoticeBanner } from '../common/NoticeBanner.jsx';

function ConfirmImportButton({ flow }) {
  const { t } = useTranslation('import');
  const rowCounts = flow.preview.counts.rows;
  const count = rowCounts.create + rowCounts.update;
  return (
    <>
      {count > 0 && rowCounts.error > 0 && (
        <AppText variant="caption" color="textSecondary" centered>
          {t('leavesOut', { count: rowCounts.error })}
        </AppText>
      )}
      <AppButton
        large
        label={count > 0 ? t('confirm', { count }) : t('nothingToImport')}
        loading={flow.isLoading}
        disabled={count === 0}
        onPress={flow.startImport}
      />
    </>
  );
}

/** The main action of the current step. `flow` comes from `useImportFlow`. */
export function ImportFooter({ flow, onDone }) {
  const { t } = useTranslation('import');
  const getMessageText = useMessageText();
  const { step, actionError } = flow;
  return (
    <>
      {actionError && <NoticeBanner tone="down" message={getMessageText(actionError)} />}
      {step === 'start' && (
        <AppButton
          large
          icon="folder-open-outline"
          label={t('chooseFile')}
          onPress={flow.pickFile}
        />
      )}
      {step === 'preview' && flow.preview?.counts && !flow.error && (
        <ConfirmImportButton flow={flow} />
      )}
      {step === 'finished' && <AppButton large label={t('common:actions.done')} onPress={onDone} />}
    </>
  );
}
