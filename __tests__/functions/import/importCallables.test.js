import { randomUUID } from 'node:crypto';
import { MAX_IMPORT_BYTES } from '@shiftmark/domain';
import { commitImport, previewImport } from '../../../functions/import/index.js';
import { createCsv, createJobCardCsv, readFixture } from '../../../test-utils/importFiles.js';
import { createStaffAccount, runCallableAs } from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

const CARD_HEADER = 'Work order,Product,Operation,Step,Machine,Quantity,Due date';
const TURNING_ROW = 'WO-1,Shaft,Turning,10,CNC-04,100,2027-01-18';
const GRINDING_ROW = 'WO-1,Shaft,Grinding,20,GRD-01,100,2027-01-18';

async function setUpPlant() {
  const plant = await createTestPlant();
  const account = await createStaffAccount(plant, 'admin');
  for (const code of ['CNC-02', 'CNC-04', 'GRD-01', 'PRS-01']) {
    await plant.addRecord('machines', { id: code, code, name: `Machine ${code}` });
  }
  const call = (callable, kind, bytes) =>
    runCallableAs(account, callable, {
      kind,
      file_base64: bytes.toString('base64'),
      import_id: randomUUID(),
    });
  const fetchSorted = async (collectionName, field) =>
    (await plant.fetchRecords(collectionName)).sort((first, second) =>
      first[field].localeCompare(second[field]),
    );

  return {
    plant,
    fetchSorted,
    previewFile: (kind, bytes) => call(previewImport, kind, bytes),
    importFile: (kind, bytes) => call(commitImport, kind, bytes),
    previewCards: (...rows) => call(previewImport, 'job-cards', createCsv(CARD_HEADER, ...rows)),
    importCards: (...rows) => call(commitImport, 'job-cards', createCsv(CARD_HEADER, ...rows)),
    fetchCards: () => fetchSorted('jobCards', 'operation'),
  };
}

describe('the sample files', () => {
  test("ERPNext's export gives 2 work orders and 3 cards with their cycles", async () => {
    const { plant, importFile, fetchCards } = await setUpPlant();
    await importFile('job-cards', readFixture('job-cards-erpnext.csv'));

    expect(await plant.fetchRecords('workOrders')).toHaveLength(2);
    expect(await fetchCards()).toMatchObject([
      { operation: 'Facing', ideal_cycle_sec: 42, product: 'Pump flange DN50, 2" bore' },
      { operation: 'Grinding', ideal_cycle_sec: 45, machine_id: 'GRD-01', status: 'pending' },
      { operation: 'Turning', ideal_cycle_sec: 30, qty_planned: 600 },
    ]);
  });

  test("the preview says that ERPNext's cancelled row is skipped", async () => {
    const { previewFile } = await setUpPlant();
    const { results } = await previewFile('job-cards', readFixture('job-cards-erpnext.csv'));
    expect(results[3]).toMatchObject({ row_number: 5, outcome: 'skip', skip_cause: 'cancelled' });
  });

  test('the spreadsheet gives 2 work orders and 3 cards', async () => {
    const { plant, importFile, fetchCards } = await setUpPlant();
    await importFile('job-cards', readFixture('job-cards-spreadsheet.csv'));

    expect(await plant.fetchRecords('workOrders')).toHaveLength(2);
    expect(await fetchCards()).toMatchObject([
      { qty_planned: 1200, due_date: '2027-01-18', machine_id: 'CNC-02', product: 'Gehäuse 6205' },
      { qty_planned: 1200, due_date: '2027-01-18', machine_id: null },
      { qty_planned: 80, due_date: '2027-02-03', machine_id: 'PRS-01' },
    ]);
  });

  test('the operators keep their leading zeros, and one is inactive', async () => {
    const { importFile, fetchSorted } = await setUpPlant();
    await importFile('operators', readFixture('operators.csv'));
    expect(await fetchSorted('operators', 'badge_no')).toMatchObject([
      { badge_no: '00417', active: true },
      { badge_no: '02231', active: true },
      { badge_no: '02240', active: false },
    ]);
  });

  test.each([
    ['job-cards', 'job-cards-erpnext.csv'],
    ['job-cards', 'job-cards-spreadsheet.csv'],
    ['operators', 'operators.csv'],
  ])('importing %s from %s twice changes nothing', async (kind, fileName) => {
    const { importFile } = await setUpPlant();
    await importFile(kind, readFixture(fileName));
    const { counts } = await importFile(kind, readFixture(fileName));
    expect(counts.rows).toMatchObject({ create: 0, update: 0, unchanged: 3 });
  });
});

test('a preview writes nothing', async () => {
  const { plant, previewCards } = await setUpPlant();
  await previewCards(TURNING_ROW);
  const collections = await plant.ref.listCollections();
  expect(collections.map(({ id }) => id)).toEqual(['machines', 'staffUsers']);
});

test('an unknown machine is an error on its row', async () => {
  const { previewCards } = await setUpPlant();
  const { results } = await previewCards(TURNING_ROW, 'WO-1,Shaft,Milling,20,MILL-09,100,');
  expect(results[1]).toMatchObject({
    row_number: 3,
    problems: [{ field: 'machine', value: 'MILL-09', key: 'import:problems.unknown.machine' }],
  });
});

test('rows with errors are left out and the others are imported', async () => {
  const { importCards, fetchCards } = await setUpPlant();
  await importCards(TURNING_ROW, 'WO-2,Flange,Facing,10,CNC-04,many,');
  expect(await fetchCards()).toMatchObject([{ operation: 'Turning' }]);
});

test('a new work order without a product is an error', async () => {
  const { previewCards } = await setUpPlant();
  const { results } = await previewCards('WO-1,,Turning,10,,100,');
  expect(results[0].problems).toMatchObject([{ key: 'import:problems.productNeeded' }]);
});

test('a card is assigned to the shift and the operator that its row names', async () => {
  const { plant, importFile, fetchCards } = await setUpPlant();
  const shift = await plant.addRecord('shifts');
  const operator = await plant.addRecord('operators');
  const header = 'Work order,Product,Operation,Quantity,Shift,Operator';
  await importFile('job-cards', createCsv(header, 'WO-1,Shaft,Turning,5,morning,Priya Nair'));

  expect(await fetchCards()).toMatchObject([
    { shift_id: shift.id, assigned_operator_id: operator.id },
  ]);
});

describe('importing again', () => {
  test("updates a card's plan and keeps its progress", async () => {
    const { plant, importCards, fetchCards } = await setUpPlant();
    await importCards(TURNING_ROW);
    const [card] = await fetchCards();
    await plant.updateRecord('jobCards', card.id, { status: 'paused', qty_good: 40 });
    await importCards('wo-1,Shaft,TURNING,10,CNC-04,150,2027-01-18');

    expect(await fetchCards()).toEqual([
      { ...card, qty_planned: 150, status: 'paused', qty_good: 40 },
    ]);
  });

  test('names the fields that change', async () => {
    const { importCards, previewCards } = await setUpPlant();
    await importCards(TURNING_ROW);
    const { results } = await previewCards('WO-1,Shaft,Turning,10,CNC-02,150,2027-01-18');
    expect(results[0].changed_fields).toEqual(['qty_planned', 'machine']);
  });

  test('keeps a value whose cell is empty', async () => {
    const { importCards, fetchCards } = await setUpPlant();
    await importCards(TURNING_ROW);
    await importCards('WO-1,,Turning,10,,100,');
    expect(await fetchCards()).toMatchObject([{ machine_id: 'CNC-04', due_date: '2027-01-18' }]);
  });

  test("copies a new due date to the work order's other cards", async () => {
    const { importCards, fetchCards } = await setUpPlant();
    await importCards(TURNING_ROW, GRINDING_ROW);
    await importCards('WO-1,Shaft,Turning,10,CNC-04,100,2027-02-01');
    expect((await fetchCards())[0]).toMatchObject({
      operation: 'Grinding',
      due_date: '2027-02-01',
    });
  });

  test('skips a completed card', async () => {
    const { plant, importCards, previewCards, fetchCards } = await setUpPlant();
    await importCards(TURNING_ROW);
    await plant.updateRecord('jobCards', (await fetchCards())[0].id, { status: 'completed' });
    expect((await previewCards(TURNING_ROW)).results).toMatchObject([{ skip_cause: 'cardClosed' }]);
  });

  test('adds no card to a closed work order', async () => {
    const { plant, importCards, fetchCards } = await setUpPlant();
    await importCards(TURNING_ROW);
    const [card] = await fetchCards();
    await plant.updateRecord('workOrders', card.work_order_id, { status: 'closed' });
    await importCards(GRINDING_ROW);
    expect(await fetchCards()).toEqual([card]);
  });

  test("deactivates an operator and keeps their face's enrolment", async () => {
    const { plant, importFile } = await setUpPlant();
    const operator = await plant.addRecord('operators', { enrolled_at: 1000 });
    await importFile('operators', createCsv('Badge,Name,Status', '1001,Priya Nair,Left'));
    expect(await plant.fetchRecord('operators', operator.id)).toMatchObject({
      active: false,
      deactivated_at: expect.any(Number),
      enrolled_at: 1000,
    });
  });

  test('updates a machine by its code in any letter case', async () => {
    const { plant, importFile } = await setUpPlant();
    await importFile('machines', createCsv('Code;Name;Cycle time (s)', 'cnc-04;Lathe;12,5'));
    expect(await plant.fetchRecord('machines', 'CNC-04')).toMatchObject({
      code: 'CNC-04',
      name: 'Lathe',
      ideal_cycle_sec: 12.5,
    });
  });
});

test('two imports of one file at once create each record once', async () => {
  const { plant, importCards, fetchCards } = await setUpPlant();
  await Promise.all([1, 2].map(() => importCards(TURNING_ROW, GRINDING_ROW)));
  expect(await plant.fetchRecords('workOrders')).toHaveLength(1);
  expect(await fetchCards()).toHaveLength(2);
});

test('an import of several batches records its progress', async () => {
  const { plant, importFile } = await setUpPlant();
  await importFile('job-cards', createJobCardCsv(240));
  expect(await plant.fetchRecords('imports')).toMatchObject([
    { written_count: 300, total_count: 300 },
  ]);
});

test('an import with an open question is refused', async () => {
  const { importCards } = await setUpPlant();
  await expect(importCards('WO-1,Shaft,Turning,10,,100,03/04/2027')).rejects.toMatchObject({
    details: { key: 'import:errors.unanswered' },
  });
});

test('a file of the largest size fits in a request', async () => {
  const { previewFile } = await setUpPlant();
  const bytes = Buffer.from('Badge,Name\n7,Sam Okafor'.padEnd(MAX_IMPORT_BYTES));
  expect((await previewFile('operators', bytes)).counts.rows.create).toBe(1);
});
