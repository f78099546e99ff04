import { foldKeyword } from './cellText.js';

/** Returns a function that gives the value which a cell's word stands for, or null. */
function createKeywordReader(wordsByValue) {
  const values = new Map(
    wordsByValue.flatMap(([value, words]) =>
      words.split(', ').map((word) => [foldKeyword(word), value]),
    ),
  );
  return (cell) => values.get(foldKeyword(cell)) ?? null;
}

export const readBoolean = createKeywordReader([
  [true, 'yes, y, true, 1, x, active, enabled, sí, verdadero, activo, نعم, نشط, ja, wahr, oui'],
  [
    false,
    'no, n, false, 0, inactive, disabled, left, suspended, falso, inactivo, لا, غير نشط, ' +
      'nein, falsch, non',
  ],
]);

export const readLanguage = createKeywordReader([
  ['en', 'en, English, inglés, الإنجليزية'],
  ['es', 'es, Spanish, español, الإسبانية'],
  ['ar', 'ar, Arabic, árabe, العربية'],
]);

/** Returns 'cancelled' or 'completed' for the status of a job that needs no card, else null. */
export const readFinalStatus = createKeywordReader([
  ['cancelled', 'cancelled, canceled, stopped, cancelado, cancelada, ملغى, ملغاة, ملغي'],
  [
    'completed',
    'completed, complete, closed, done, finished, completado, completada, terminado, ' +
      'terminada, مكتمل, مكتملة',
  ],
]);

function createKeywordTest(words) {
  const readKeyword = createKeywordReader([[true, words]]);
  return (cell) => readKeyword(cell) === true;
}

export const isTotalLabel = createKeywordTest(
  'total, totals, grand total, subtotal, sum, suma, totales, المجموع, الإجمالي',
);

/** Only units that change no value. A row that says minutes or kilograms stays an error. */
export const isUnitLabel = createKeywordTest(
  'pcs, pc, pieces, ea, nos, units, uds, s, sec, seconds',
);
