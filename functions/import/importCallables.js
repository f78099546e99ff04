import {
  ADMIN_ROLES,
  documentId,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  IMPORT_OPTION_VALUES,
  IMPORT_TIMEOUT_SECONDS,
  integerBetween,
  MAX_IMPORT_COLUMNS,
} from '@shiftmark/domain';
import { object, string } from 'yup';
import { defineCallable } from '../lib/defineCallable.js';
import { createRefusal } from '../lib/refusals.js';
import { applyImport } from './applyImport.js';
import { ImportFileError } from './parsing/importErrors.js';
import { parseImportFile } from './parsing/parseImportFile.js';
import { planImport } from './planning/planImport.js';

// Holds a file of MAX_IMPORT_BYTES in base64, which is a third larger, and the settings.
const MAX_REQUEST_BYTES = 7 * 1024 * 1024;

const columnIndexSchema = integerBetween(0, MAX_IMPORT_COLUMNS - 1).notRequired();
const allFields = Object.values(IMPORT_FIELDS).flat();

const previewSchema = object({
  kind: string().oneOf(IMPORT_KINDS).required(),
  file_base64: string().defined(),
  mapping: object(Object.fromEntries(allFields.map(({ name }) => [name, columnIndexSchema]))),
  options: object(
    Object.fromEntries(
      Object.entries(IMPORT_OPTION_VALUES).map(([name, values]) => [name, string().oneOf(values)]),
    ),
  ),
});

const IMPORT_CALLABLE = {
  roles: ADMIN_ROLES,
  maxBytes: MAX_REQUEST_BYTES,
  callsPerMinute: 30,
  options: { memory: '1GiB', concurrency: 2, timeoutSeconds: IMPORT_TIMEOUT_SECONDS },
};

async function parseUploadedFile({ kind, file_base64: fileBase64, mapping, options }) {
  try {
    const bytes = Buffer.from(fileBase64, 'base64');
    return await parseImportFile({ kind, bytes, mapping, options });
  } catch (error) {
    throw error instanceof ImportFileError
      ? createRefusal('invalid-argument', error.details)
      : error;
  }
}

/** Says what `commitImport` would do with the same request, and writes nothing. */
export const previewImport = defineCallable(
  { ...IMPORT_CALLABLE, schema: previewSchema },
  async ({ data, plantRef, now }) => {
    const { layout, question, rows } = await parseUploadedFile(data);
    const plan = rows && (await planImport({ plantRef, kind: data.kind, rows, now }));
    return { layout, question, counts: plan?.counts ?? null, results: plan?.results ?? [] };
  },
);

/** Imports the file's valid rows. `imports/{import_id}` holds the progress meanwhile. */
export const commitImport = defineCallable(
  { ...IMPORT_CALLABLE, schema: previewSchema.shape({ import_id: documentId() }) },
  async ({ data, plantRef, now }) => {
    const { rows } = await parseUploadedFile(data);
    if (!rows) throw createRefusal('failed-precondition', { key: 'import:errors.unanswered' });
    const { kind, import_id: importId } = data;
    return { counts: await applyImport({ plantRef, importId, kind, rows, now }) };
  },
);
