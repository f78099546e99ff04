import { IMPORT_FIELDS, MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@shiftmark/domain';
import Papa from 'papaparse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../common/useServices.js';
import { useCallable } from '../staff/useCallable.js';
import { useLiveDocument } from '../staff/useLiveQuery.js';
import { IMPORT_CALL_OPTIONS, useImportPreview } from './useImportPreview.js';

// Android's file providers label CSV files in all of these ways.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

const FILE_TOO_LARGE = { key: 'import:fileErrors.tooLarge', params: { max: MAX_IMPORT_MEGABYTES } };
const FILE_NOT_OPENED = { key: 'import:fileErrors.notOpened' };

function getStep({ fileName, commit }) {
  if (commit.isPending) return 'importing';
  if (commit.isSuccess) return 'finished';
  return fileName === null ? 'start' : 'preview';
}

/** The Import screen's state. `step` is 'start', 'preview', 'importing' or 'finished'. */
export function useImportFlow(kind) {
  const { t } = useTranslation('import');
  const { files, createId } = useServices();
  const [fileName, setFileName] = useState(null);
  const [fileError, setFileError] = useState(null);
  const previewState = useImportPreview(kind);
  const commit = useCallable('commitImport', IMPORT_CALL_OPTIONS);
  const progress = useLiveDocument(
    commit.isPending ? `imports/${commit.variables.import_id}` : null,
  );

  async function pickFile() {
    setFileError(null);
    try {
      const file = await files.pickFile({ mimeTypes: MIME_TYPES, maxBytes: MAX_IMPORT_BYTES });
      if (!file) return;
      commit.reset();
      setFileName(file.name);
      previewState.loadFile(file.base64);
    } catch (error) {
      setFileError(error.code === 'file-too-large' ? FILE_TOO_LARGE : FILE_NOT_OPENED);
    }
  }

  async function shareTemplate() {
    const header = IMPORT_FIELDS[kind].map(({ name }) => t(`fields.${name}`));
    // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    const text = `${Papa.BYTE_ORDER_MARK}${Papa.unparse([header])}\r\n`;
    try {
      await files.shareFile({ name: `${kind}-template.csv`, mimeType: 'text/csv', text });
    } catch (error) {
      setFileError(error);
    }
  }

  return {
    ...previewState,
    kind,
    step: getStep({ fileName, commit }),
    fileName,
    /** A failure to open a file, to share the template or to import. */
    actionError: fileError ?? commit.error,
    progress: progress.record,
    importedCounts: commit.data?.counts,
    pickFile,
    shareTemplate,
    startImport: () => commit.mutate({ ...previewState.request, import_id: createId() }),
    returnToPreview() {
      commit.reset();
      previewState.reload();
    },
  };
}
