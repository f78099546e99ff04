import { waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import {
  addMorningShift,
  openFinishedReport,
  openOneShift,
  openPerformanceTab,
  ROUNDING_CASE,
} from '../../../test-utils/performanceScreen.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';

/** CNC-04 has an OEE of 77.8%, and PRS-01 of 50.0%. */
async function openTwoMachines() {
  const plant = await createWorkingPlant();
  await addMorningShift(plant, ROUNDING_CASE);
  const machine = await plant.addRecord('machines', { code: 'PRS-01' });
  await addMorningShift(plant, { machine, daysAgo: 3, good: 450 });
  return openFinishedReport(plant);
}

const listRowNames = (app) =>
  app.getAllByLabelText(/^[\w-]+, OEE /).map((row) => row.props.accessibilityLabel.split(',')[0]);

test('a plant without activity says what makes figures appear', async () => {
  const app = await openPerformanceTab(await createWorkingPlant());
  expect(await app.findByText('No activity in this period')).toBeOnTheScreen();
});

test('the table starts with the lowest OEE', async () => {
  expect(listRowNames(await openTwoMachines())).toEqual(['PRS-01', 'CNC-04']);
});

test('the table sorts by a tapped heading', async () => {
  const app = await openTwoMachines();
  await app.press('Sort by Downtime minutes');
  await waitFor(() => expect(listRowNames(app)).toEqual(['CNC-04', 'PRS-01']));
});

test('a row opens its own detail, with its own numbers in the formula', async () => {
  const app = await openTwoMachines();
  await app.press(/^CNC-04, OEE 77.8%/);
  await app.findByLabelText('OEE 77.8%');
  await app.press('How this is calculated');
  expect(await app.findByText('415 min ÷ 450 min')).toBeOnTheScreen();
});

test('a machine filter narrows the figures', async () => {
  const app = await openTwoMachines();
  await app.press('Filter, Machine: All machines');
  await app.press('PRS-01', 'radio');
  expect(await app.findByLabelText('OEE 50.0%')).toBeOnTheScreen();
});

test('grouping by operator names the operator', async () => {
  const { app } = await openOneShift();
  await app.press('By operator', 'tab');
  expect(await app.findByLabelText(/^Priya Nair, OEE 77.8%/)).toBeOnTheScreen();
});

test('the summary shows the change from the previous period', async () => {
  const plant = await createWorkingPlant();
  await addMorningShift(plant, ROUNDING_CASE);
  await addMorningShift(plant, { daysAgo: 9, good: 450 });
  const app = await openFinishedReport(plant);
  expect(await app.findByLabelText('Up 27.8 points')).toBeOnTheScreen();
});

test('a capped performance points at the cycle time', async () => {
  const { app } = await openOneShift({ downMinutes: 45, good: 2430 });
  expect(app.getByLabelText('Performance 100.0%')).toBeOnTheScreen();
  expect(app.getByText('The ideal cycle time looks too slow')).toBeOnTheScreen();
});

test('the Pareto charts give each reason as text', async () => {
  const { app } = await openOneShift();
  expect(app.getByLabelText('Tool change, 35 min, 100.0%')).toBeOnTheScreen();
  expect(app.getByLabelText('Out of tolerance, Scrap, 20, 100.0%')).toBeOnTheScreen();
});

test('an edit updates the open report', async () => {
  const { app, plant, shift } = await openOneShift();
  await plant.updateRecord('productionEntries', shift.entry.id, { good: 70 });
  expect(await app.findByLabelText('Good parts 70')).toBeOnTheScreen();
});

test('a custom period reaches older shifts', async () => {
  const plant = await createWorkingPlant();
  await addMorningShift(plant, { daysAgo: 2, good: 1 });
  await addMorningShift(plant, { daysAgo: 40, good: 10 });
  const app = await openFinishedReport(plant);
  await app.press('Custom', 'tab');
  await app.pickDateTime('From', subDays(new Date(), 45));
  await app.press('Show report');
  expect(await app.findByLabelText('Good parts 11')).toBeOnTheScreen();
});

test('a custom period of over 366 days is refused beside its field', async () => {
  const app = await openPerformanceTab(await createWorkingPlant());
  await app.press('Custom', 'tab');
  await app.pickDateTime('From', subDays(new Date(), 400));
  await app.press('Show report');
  expect(await app.findByText('Choose a period of up to 366 days.')).toBeOnTheScreen();
});

test('a report that could not load offline loads once the connection returns', async () => {
  const { app } = await openOneShift();
  app.device.setOnline(false);
  await app.press('30 days', 'tab');
  await app.findByText('No connection');
  app.device.setOnline(true);
  expect(await app.findByLabelText('OEE 77.8%')).toBeOnTheScreen();
});
