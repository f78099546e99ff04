import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { ImportFooter } from '../../components/integrations/ImportFooter.jsx';
import { ImportIntroduction } from '../../components/integrations/ImportIntroduction.jsx';
import { ImportOutcome } from '../../components/integrations/ImportOutcome.jsx';
import { ImportPreviewList } from '../../components/integrations/ImportPreviewList.jsx';
import { ImportProgress } from '../../components/integrations/ImportProgress.jsx';
import { useImportFlow } from '../../hooks/integrations/useImportFlow.js';

export function ImportScreen({ route, navigation }) {
  const { t } = useTranslation('import');
  const flow = useImportFlow(route.params.kind);
  const { kind, step } = flow;

  return (
    <ScreenLayout
      title={t(`title.${kind}`)}
      subtitle={step === 'preview' ? t('previewSubtitle') : undefined}
      scrolls={step !== 'preview'}
      footer={<ImportFooter flow={flow} onDone={() => navigation.goBack()} />}
    >
      {step === 'start' && <ImportIntroduction kind={kind} onShareTemplate={flow.shareTemplate} />}
      {step === 'preview' && <ImportPreviewList flow={flow} />}
      {step === 'importing' && <ImportProgress progress={flow.progress} />}
      {step === 'finished' && (
        <ImportOutcome kind={kind} counts={flow.importedCounts} onShowRows={flow.returnToPreview} />
      )}
    </ScreenLayout>
  );
}
