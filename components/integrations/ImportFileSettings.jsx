import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinTextParts } from '../../utils/textParts.js';
import { AppIcon } from '../common/AppIcon.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { NoticeBanner } from '../common/NoticeBanner.jsx';
import { RowGroup } from '../common/RowGroup.jsx';
import { ImportMappingRows } from './ImportMappingRows.jsx';

function countMappedColumns({ mapping }) {
  return new Set(Object.values(mapping).filter((index) => index !== null)).size;
}

/** The chosen file, the answers given about it, and its column mapping. */
export function ImportFileSettings({ flow }) {
  const { t } = useTranslation('import');
  const [isMappingOpened, setIsMappingOpened] = useState(false);
  const layout = flow.preview?.layout;
  const hasMissingFields = layout?.missing_fields.length > 0;
  const showsMapping = Boolean(layout) && (isMappingOpened || hasMissingFields);
  const fileDetails = layout && [layout.sheet_name, t('rowCount', { count: layout.row_count })];

  return (
    <>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          tone="brand"
          title={flow.fileName}
          subtitle={fileDetails && joinTextParts(fileDetails)}
          trailing={
            <IconButton
              icon="folder-open-outline"
              variant="filled"
              label={t('changeFile')}
              onPress={flow.pickFile}
            />
          }
        />
        {Object.entries(flow.request.options).map(([option, answer]) => (
          <ListRow
            key={option}
            icon="options-outline"
            title={t(`questions.${option}.label`)}
            subtitle={t(`answers.${answer}`)}
            onPress={() => flow.clearAnswer(option)}
          />
        ))}
        {layout && (
          <ListRow
            icon="git-compare-outline"
            title={t('mapping.title')}
            subtitle={t('mapping.summary', {
              mapped: countMappedColumns(layout),
              total: layout.columns.length,
              row: layout.header_row_number,
            })}
            aria-expanded={showsMapping}
            trailing={
              <AppIcon
                name={showsMapping ? 'chevron-up' : 'chevron-down'}
                size={18}
                color="textMuted"
              />
            }
            onPress={() => setIsMappingOpened(!showsMapping)}
          />
        )}
      </RowGroup>
      {hasMissingFields && (
        <NoticeBanner
          tone="idle"
          title={t('mapping.missingTitle')}
          message={t('mapping.missingMessage', {
            fields: layout.missing_fields
              .map((name) => t(`fields.${name}`))
              .join(t('listSeparator')),
          })}
        />
      )}
      {showsMapping && (
        <ImportMappingRows kind={flow.kind} layout={layout} onSetColumn={flow.setColumn} />
      )}
    </>
  );
}
