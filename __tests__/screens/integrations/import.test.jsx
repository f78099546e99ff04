import { MAX_IMPORT_BYTES } from '@shiftmark/domain';
import { assertFileSize } from '../../../services/device/createFiles.js';
import { createCsv, readFixture } from '../../../test-utils/importFiles.js';
import { renderSetup } from '../../../test-utils/setupScreens.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

const COVERED_SCREENS = { includeHiddenElements: true };

async function openImport(listName) {
  const plant = await createTestPlant();
  const app = await renderSetup(plant, listName);
  await app.press('Import');

  async function chooseFile(bytes) {
    app.services.files.pickFile.mockImplementation(async ({ maxBytes }) => {
      assertFileSize(bytes.length, maxBytes);
      return { name: 'export.csv', size: bytes.length, base64: bytes.toString('base64') };
    });
    await app.press('Choose a file');
  }
  return { plant, app, chooseFile };
}

test('writes the rows only once the preview is confirmed', async () => {
  const { plant, app, chooseFile } = await openImport('Operators');
  await chooseFile(readFixture('operators.csv'));
  await app.findByText('Operator Ñ Example');
  expect(await plant.fetchRecords('operators')).toEqual([]);

  await app.press('Import 3 rows');
  await app.findByText('Import finished');
  expect(await plant.fetchRecords('operators')).toHaveLength(3);
});

test('shows a bad row with its number and cause', async () => {
  const { app, chooseFile } = await openImport('Job cards');
  await chooseFile(readFixture('job-cards-spreadsheet.csv'));
  expect(
    await app.findByText('Machine “PRS-01”: There is no such machine in Setup.'),
  ).toBeOnTheScreen();
  expect(app.getByText(/^Row 7 · Bracket L/)).toBeOnTheScreen();
});

test('asks for the date order and shows the date as answered', async () => {
  const { app, chooseFile } = await openImport('Job cards');
  await chooseFile(
    createCsv('Work order,Product,Operation,Quantity,Due date', 'WO-1,Shaft,Turning,5,03/04/2027'),
  );
  await app.press('3 April 2027, Day first');
  expect(await app.findByText(/Due 3 Apr/)).toBeOnTheScreen();
});

test('lets the admin choose the column of a field that was not recognised', async () => {
  const { app, chooseFile } = await openImport('Operators');
  await chooseFile(createCsv('Ausweis,Name', '0017,Lena Fischer'));
  await app.press('Badge number, Choose a column, Required');
  await app.press(/^Ausweis/, 'radio');
  expect(await app.findByText('Row 2 · Badge 0017')).toBeOnTheScreen();
});

test('says why a file is refused', async () => {
  const { app, chooseFile } = await openImport('Operators');
  await chooseFile(createCsv('Badge,Full name'));
  expect(await app.findByText('The file has no rows below its column names.')).toBeOnTheScreen();
});

test('refuses a file above 5 MB on the device', async () => {
  const { app, chooseFile } = await openImport('Operators');
  await chooseFile(Buffer.alloc(MAX_IMPORT_BYTES + 1));
  expect(await app.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

test('keeps the preview when the import fails offline', async () => {
  const { app, chooseFile } = await openImport('Operators');
  await chooseFile(readFixture('operators.csv'));
  await app.findByText('Operator Ñ Example');
  app.device.setOnline(false);
  await app.press('Import 3 rows');

  await app.findByText(/Can’t reach the server/);
  expect(app.getByText('Import 3 rows')).toBeOnTheScreen();
});

test('loads a preview that failed offline once the connection returns', async () => {
  const { app, chooseFile } = await openImport('Operators');
  app.device.setOnline(false);
  await chooseFile(readFixture('operators.csv'));
  await app.findByText('No connection');

  app.device.setOnline(true);
  expect(await app.findByText('Operator Ñ Example')).toBeOnTheScreen();
});

test('shares a template with the column names', async () => {
  const { app } = await openImport('Machines');
  await app.press('Get the template');
  expect(app.services.files.shareFile).toHaveBeenCalledWith({
    name: 'machines-template.csv',
    mimeType: 'text/csv',
    text: '\ufeffCode,Name,Ideal cycle (seconds)\r\n',
  });
});

describe('the job card list under an import', () => {
  async function importOneCard() {
    const { app, chooseFile } = await openImport('Job cards');
    await chooseFile(createCsv('Work order,Product,Operation,Quantity', 'WO-1,Shaft,Turning,5'));
    await app.press('Import 1 row');
    await app.findByText('Import finished');
    return app;
  }

  test('receives no cards while it is covered', async () => {
    const app = await importOneCard();
    expect(app.getByLabelText('Loading', COVERED_SCREENS)).toBeOnTheScreen();
    expect(app.queryByLabelText(/^WO-1 · Turning/, COVERED_SCREENS)).toBeNull();
  });

  test('shows the imported cards afterwards', async () => {
    const app = await importOneCard();
    await app.press('Done');
    expect(await app.findByRole('button', { name: /^WO-1 · Turning/ })).toBeOnTheScreen();
  });
});
