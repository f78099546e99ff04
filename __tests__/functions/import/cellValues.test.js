import { IMPORT_FIELDS, IMPORT_KINDS } from '@shiftmark/domain';
import { suggestMapping } from '../../../functions/import/parsing/headerRow.js';
import { parseImportFile } from '../../../functions/import/parsing/parseImportFile.js';
import arabicTexts from '../../../localization/locales/ar/import.json';
import englishTexts from '../../../localization/locales/en/import.json';
import spanishTexts from '../../../localization/locales/es/import.json';
import { createCsv } from '../../../test-utils/importFiles.js';

const parseCards = (lines, options) =>
  parseImportFile({ kind: 'job-cards', bytes: createCsv(...lines), options });

function parseDueDates(dates, options) {
  const lines = dates.map((date, index) => `WO-${index};Boring;5;${date}`);
  return parseCards(['Work order;Operation;Quantity;Due date', ...lines], options);
}

function parseQuantities(quantities, options) {
  const lines = quantities.map((quantity, index) => `WO-${index};Boring;${quantity}`);
  return parseCards(['Work order;Operation;Quantity', ...lines], options);
}

const listField = ({ rows }, name) => rows.map(({ values }) => values[name]);

describe('dates', () => {
  test.each([
    '2027-04-25',
    '2027-04-25 23:30:00',
    '2027-04-25T23:30:00-05:00',
    '2027/4/25',
    '20270425',
    '25.04.2027',
    '25-04-2027 14:00',
    '25/4/27',
    '4/25/2027 2:00 PM',
    '25 Apr 2027',
    '25-APR-27',
    'April 25th, 2027',
    '25 de abril de 2027',
    '٢٥/٠٤/٢٠٢٧',
    '46502',
  ])('%s is 25 April 2027', async (text) => {
    expect(listField(await parseDueDates([text]), 'due_date')).toEqual(['2027-04-25']);
  });

  test('take their order from another date in the column', async () => {
    const result = await parseDueDates(['03/04/2027', '25/04/2027']);
    expect(listField(result, 'due_date')).toEqual(['2027-04-03', '2027-04-25']);
  });

  test('ask for the order when no date shows it', async () => {
    expect((await parseDueDates(['03/04/2027'])).question).toEqual({
      option: 'date_order',
      row_number: 2,
      value: '03/04/2027',
      choices: [
        { answer: 'day-first', reading: '2027-04-03' },
        { answer: 'month-first', reading: '2027-03-04' },
      ],
    });
  });

  test('ask for the order when the column shows both', async () => {
    const { question } = await parseDueDates(['25/04/2027', '04/25/2027', '03/04/2027']);
    expect(question).toMatchObject({ option: 'date_order', row_number: 4 });
  });

  test('follow the answer', async () => {
    const result = await parseDueDates(['03/04/2027'], { date_order: 'month-first' });
    expect(listField(result, 'due_date')).toEqual(['2027-03-04']);
  });

  test.each(['31/02/2027', 'next week', '27-01-18', '1900-01-01', '25 Apr 2207'])(
    '%s is an error',
    async (text) => {
      const { rows } = await parseDueDates([text]);
      expect(rows[0].problems).toMatchObject([
        { field: 'due_date', value: text, key: 'import:problems.invalid.date' },
      ]);
    },
  );
});

describe('quantities', () => {
  test.each([
    '1200',
    '1200.0',
    '1.200',
    '1,200',
    '1.200,00',
    '1\u00a0200',
    "1'200",
    '1.2E+03',
    '1.200E+03',
    '1,200E+03',
    '١٢٠٠',
  ])('%s is 1200', async (text) => {
    expect(listField(await parseQuantities([text]), 'qty_planned')).toEqual([1200]);
  });

  test('ask whether 600.000 has decimals or thousands', async () => {
    expect((await parseQuantities(['600.000'])).question.choices).toEqual([
      { answer: 'point', reading: 600 },
      { answer: 'comma', reading: 600_000 },
    ]);
  });

  test('take the decimal separator from another number in the file', async () => {
    const result = await parseQuantities(['600.000', '1200.000']);
    expect(listField(result, 'qty_planned')).toEqual([600, 1200]);
  });

  test('ask about 1.200 when another number has a decimal point', async () => {
    const { question } = await parseQuantities(['80.0', '1.200']);
    expect(question).toMatchObject({ option: 'decimal_separator', value: '1.200' });
  });

  test.each([
    ['', 'import:problems.empty'],
    ['about 5', 'import:problems.invalid.integer'],
    ['Infinity', 'import:problems.invalid.integer'],
    ['#REF!', 'import:problems.formulaError'],
    ['1.5', 'common:validation.integerBetween'],
    ['1.200E+00', 'common:validation.integerBetween'],
    ['-5', 'common:validation.integerBetween'],
    ['0', 'common:validation.integerBetween'],
  ])('%p is an error', async (text, key) => {
    const { rows } = await parseQuantities([text]);
    expect(rows[0].problems).toMatchObject([{ field: 'qty_planned', key }]);
  });
});

describe('a row', () => {
  const HEADER = 'Work order,Product,Operation,Step,Quantity';
  const FIRST_ROW = 'WO-1,Shaft,Boring,10,5';

  test.each([
    ['repeats a card in other letter case', 'wo-1,Shaft,BORING,10,7', 'duplicate.job-cards'],
    ['gives its work order another product', 'WO-1,Flange,Facing,20,5', 'otherProduct'],
    ['has no step', 'WO-1,Shaft,Facing,,5', 'empty'],
    ['has an unquoted comma', 'WO-2,Shaft,Boring,10,1,200', 'extraCells'],
    ['has a rounded work order number', '4.17E+11,Shaft,Boring,10,5', 'invalid.identifier'],
  ])('is an error when it %s', async (description, line, cause) => {
    const { rows } = await parseCards([HEADER, FIRST_ROW, line]);
    expect(rows[1].problems).toMatchObject([{ key: `import:problems.${cause}` }]);
  });

  test.each([
    ['Total,,,,5', 'total'],
    [HEADER, 'repeatedHeader'],
    ['-,-,-,-,pcs', 'noValues'],
    ['```', 'noValues'],
  ])('%p is skipped', async (line, skipCause) => {
    expect((await parseCards([HEADER, FIRST_ROW, line])).rows[1].skipCause).toBe(skipCause);
  });

  test('takes its product from a second column when the preferred one is empty', async () => {
    const header = 'Work order,Item name,Production item,Operation,Quantity';
    const result = await parseCards([header, 'WO-1,,SHAFT-32,Boring,5']);
    expect(listField(result, 'product')).toEqual(['SHAFT-32']);
  });

  test('is numbered as in a spreadsheet', async () => {
    const { rows } = await parseCards(['Plan', '', HEADER, '', FIRST_ROW]);
    expect(rows[0].rowNumber).toBe(5);
  });

  test('keeps text that looks like a formula or markup', async () => {
    const result = await parseCards([HEADER, 'WO-1,=1+1 <b>{{count}}</b>,Boring,10,5']);
    expect(listField(result, 'product')).toEqual(['=1+1 <b>{{count}}</b>']);
  });
});

describe.each(IMPORT_KINDS)('the %s template', (kind) => {
  test.each([
    ['English', englishTexts],
    ['Spanish', spanishTexts],
    ['Arabic', arabicTexts],
  ])('is recognised in %s', (language, texts) => {
    const header = IMPORT_FIELDS[kind].map(({ name }) => texts.fields[name]);
    expect(Object.values(suggestMapping(kind, header))).toEqual([...header.keys()]);
  });
});
