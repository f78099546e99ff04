import { MAX_IMPORT_BYTES } from '@shiftmark/domain';
import { strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { parseImportFile } from '../../../functions/import/parsing/parseImportFile.js';
import { createCsv, createJobCardCsv, readFixture } from '../../../test-utils/importFiles.js';

const OPERATORS_TEXT = readFixture('operators.csv').toString();
const EXPECTED_OPERATORS = [
  { badge_no: '00417', full_name: 'Operator Ñ Example', active: true },
  { badge_no: '02231', full_name: 'Example, Operator B', active: true },
  { badge_no: '02240', full_name: 'Operator C Example', active: false },
];

const parseOperators = (bytes, request) =>
  parseImportFile({ kind: 'operators', bytes, ...request });
const listValues = ({ rows }) => rows.map(({ values }) => values);
const replaceDelimiter = (delimiter) => OPERATORS_TEXT.replace(/,(?! )/g, delimiter);

function createWorkbook(sheets) {
  const toCell = (value) => (value instanceof Date ? { value, format: 'dd/mm/yyyy' } : { value });
  const data = Object.values(sheets).map((rows) => rows.map((row) => row.map(toCell)));
  return writeExcelFile(data, { sheets: Object.keys(sheets), buffer: true });
}

describe('a CSV file gives the same rows with', () => {
  test.each([
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['pipes', replaceDelimiter('|')],
    ['a space after each comma', replaceDelimiter(', ')],
    ['Windows line ends', OPERATORS_TEXT.replaceAll('\n', '\r\n')],
    ['carriage returns only', OPERATORS_TEXT.replaceAll('\n', '\r')],
    ['mixed line ends', OPERATORS_TEXT.replace('\n', '\r\n')],
    ['a UTF-8 byte order mark', `\ufeff${OPERATORS_TEXT}`],
    ['UTF-16', Buffer.from(`\ufeff${OPERATORS_TEXT}`, 'utf16le')],
    ['decomposed accents', OPERATORS_TEXT.normalize('NFD')],
    ['title rows with another delimiter', `Staff; week 3; plant 1\n\nName\n${OPERATORS_TEXT}`],
    ['a sep= line', `sep=;\n${replaceDelimiter(';')}`],
    ['blank rows', OPERATORS_TEXT.replaceAll('\n', '\n,,\n  \n')],
    ['other letter case', OPERATORS_TEXT.replace('Full name', 'FULL_NAME ').replace('no', 'No')],
    ['badge numbers as text formulas', OPERATORS_TEXT.replace('00417', '="00417"')],
    ['a line break inside a name', OPERATORS_TEXT.replace('Operator B', 'Operator\nB')],
  ])('%s', async (description, content) => {
    expect(listValues(await parseOperators(Buffer.from(content)))).toEqual(EXPECTED_OPERATORS);
  });
});

describe('a file in a Windows character set', () => {
  const bytes = Buffer.from(OPERATORS_TEXT, 'latin1');

  test('asks which one, with a reading in each', async () => {
    const { question } = await parseOperators(bytes);
    expect(question).toMatchObject({ option: 'encoding', row_number: 2 });
    expect(question.choices[0]).toEqual({ answer: 'windows-1252', reading: 'Operator Ñ Example' });
  });

  test('gives the same rows once answered', async () => {
    const result = await parseOperators(bytes, { options: { encoding: 'windows-1252' } });
    expect(listValues(result)).toEqual(EXPECTED_OPERATORS);
  });
});

describe('the column mapping', () => {
  const bytes = createCsv('Personal', 'Ausweis;Mitarbeiter;Halle', '17;Lena Fischer;2');

  test('names the required fields that no column matches', async () => {
    const { layout } = await parseOperators(bytes);
    expect(layout).toMatchObject({
      header_row_number: 2,
      missing_fields: ['badge_no', 'full_name'],
    });
  });

  test('can be given for unknown column names', async () => {
    const result = await parseOperators(bytes, { mapping: { badge_no: 0, full_name: 1 } });
    expect(listValues(result)).toEqual([{ badge_no: '17', full_name: 'Lena Fischer' }]);
  });

  test('can leave out a recognised column', async () => {
    const result = await parseOperators(readFixture('operators.csv'), {
      mapping: { active: null },
    });
    expect(result.rows[2].values).not.toHaveProperty('active');
  });
});

describe('a workbook', () => {
  const header = ['Work order', 'Operation', 'Quantity', 'Due date', 'Cycle time'];
  const sheets = {
    Notes: [['Read me', 'first']],
    Plan: [['Week 3'], [], header, [2001, 'Boring', 1200, new Date('2027-04-03'), 1.125]],
  };
  const parseWorkbook = async () =>
    parseImportFile({ kind: 'job-cards', bytes: await createWorkbook(sheets) });

  test('is read from the sheet that has the columns', async () => {
    const { layout } = await parseWorkbook();
    expect(layout).toMatchObject({ sheet_name: 'Plan', header_row_number: 3 });
  });

  test('needs no question about its number and date cells', async () => {
    expect(listValues(await parseWorkbook())).toMatchObject([
      {
        work_order_number: '2001',
        qty_planned: 1200,
        due_date: '2027-04-03',
        ideal_cycle_sec: 1.125,
      },
    ]);
  });

  async function parseEditedWorkbook(searchValue, replacement) {
    const files = unzipSync(await createWorkbook(sheets));
    const sheetXml = Buffer.from(files['xl/worksheets/sheet2.xml']).toString();
    files['xl/worksheets/sheet2.xml'] = strToU8(sheetXml.replace(searchValue, replacement));
    return parseImportFile({ kind: 'job-cards', bytes: Buffer.from(zipSync(files)) });
  }

  test('gives a row error for a cell that shows a formula error', async () => {
    const errorCell = '<c r="E4" t="e"><f>1/0</f><v>#DIV/0!</v></c>';
    const { rows } = await parseEditedWorkbook(/<c r="E4".*?<\/c>/, errorCell);
    expect(rows[0].problems).toMatchObject([
      { field: 'ideal_cycle_sec', key: 'import:problems.formulaError' },
    ]);
  });

  test.each([
    ['has a value in the last cell', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
    ['unpacks to over 40 MB', ' '.repeat(40 * 2 ** 20)],
  ])('is refused when it %s', async (description, addedXml) => {
    const parsing = parseEditedWorkbook('</sheetData>', `${addedXml}</sheetData>`);
    await expect(parsing).rejects.toMatchObject({
      details: { key: 'import:fileErrors.workbookTooLarge' },
    });
  });
});

describe('a file is refused with its cause when it', () => {
  test.each([
    ['is empty', createCsv(''), 'empty'],
    ['has only a header', createCsv('Badge,Full name'), 'noRows'],
    ['has an unclosed quote', createCsv('Badge,Name', '1,"Ana', '2,Ben'), 'brokenQuotes'],
    ['is above 5 MB', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 'tooLarge'],
    ['has 10,001 rows', createJobCardCsv(10_001), 'tooManyRows'],
    ['has 251 columns', createCsv('Badge,Name', `1${',x'.repeat(250)}`), 'tooManyColumns'],
    ['is an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'legacyWorkbook'],
    ['is a damaged archive', Buffer.from('504b030400', 'hex'), 'unreadable'],
    [
      'is binary',
      Buffer.from(Array.from({ length: 999 }, (_, index) => index % 256)),
      'unreadable',
    ],
  ])('%s', async (description, bytes, cause) => {
    await expect(parseOperators(bytes)).rejects.toMatchObject({
      details: { key: `import:fileErrors.${cause}` },
    });
  });
});

test('a file of 10,000 rows is read in full', async () => {
  const { rows } = await parseImportFile({ kind: 'job-cards', bytes: createJobCardCsv(10_000) });
  expect(rows).toHaveLength(10_000);
});
