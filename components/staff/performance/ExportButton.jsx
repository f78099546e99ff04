import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useMessageText } from '../../../hooks/common/useMessageText.js';
import { useTheme } from '../../../hooks/common/useTheme.js';
import { useReportExport } from '../../../hooks/staff/performance/useReportExport.js';
import { useReportNames } from '../../../hooks/staff/performance/useReportNames.js';
import { AppText } from '../../common/AppText.jsx';
import { IconButton } from '../../common/IconButton.jsx';
import { ListRow } from '../../common/ListRow.jsx';
import { ModalSheet } from '../../common/ModalSheet.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';

const EXPORT_ICONS = {
  report: 'bar-chart-outline',
  entries: 'cube-outline',
  downtime: 'timer-outline',
};

// The sheet stays open under the system's share sheet: iOS cannot present over a closing modal.
function ExportSheet({ report, onClose }) {
  const { t } = useTranslation('performance');
  const { colors } = useTheme();
  const getMessageText = useMessageText();
  const { getPeriodName } = useReportNames();
  const { mutate, isPending, variables: pendingKind, error } = useReportExport(report);

  return (
    <ModalSheet title={t('export.title')} onClose={onClose}>
      <AppText variant="caption" color="textSecondary">
        {t('export.caption', { period: getPeriodName(report.request) })}
      </AppText>
      {error && <NoticeBanner tone="down" message={getMessageText(error)} />}
      <View>
        {Object.entries(EXPORT_ICONS).map(([kind, icon]) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`export.${kind}.title`)}
            subtitle={t(`export.${kind}.subtitle`)}
            disabled={isPending}
            trailing={
              isPending && kind === pendingKind ? (
                <ActivityIndicator color={colors.brand} />
              ) : undefined
            }
            onPress={() => mutate(kind)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}

/** Offers the CSV exports of the report that `query` has loaded. */
export function ExportButton({ query }) {
  const { t } = useTranslation('performance');
  const [isOpen, setIsOpen] = useState(false);
  const canExport = query.report?.rows.length > 0 && !query.isPlaceholder;

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('export.title')}
        disabled={!canExport}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && query.report && (
        <ExportSheet report={query.report} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
