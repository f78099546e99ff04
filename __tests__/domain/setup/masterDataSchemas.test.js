import {
  getUniqueKey,
  jobCardSchema,
  machineSchema,
  plantSettingsSchema,
  reasonSchema,
  workOrderSchema,
} from '@shiftmark/domain';

const MACHINE = { code: 'CNC-04', name: 'Lathe', ideal_cycle_sec: 30 };
const WORK_ORDER = { number: 'WO-1', product: 'Shaft', qty_ordered: 600 };
const PLANT = { name: 'Northfield', timezone: 'Europe/Berlin', match_threshold: 0.6 };

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  [' 30 ', 30],
  [',5', 0.5],
  ['١٢٫٥', 12.5],
])('casts the cycle time %p to %p', (text, expected) => {
  expect(machineSchema.cast({ ...MACHINE, ideal_cycle_sec: text }).ideal_cycle_sec).toBe(expected);
});

test.each([
  ['0', 'setup:validation.aboveZero'],
  ['-3', 'setup:validation.aboveZero'],
  ['1,200.5', 'setup:validation.notNumber'],
  ['fast', 'setup:validation.notNumber'],
  ['90000', 'setup:validation.cycleTooLong'],
  ['', 'common:validation.required'],
])('refuses the cycle time %p with %s', async (text, key) => {
  const validation = machineSchema.validate({ ...MACHINE, ideal_cycle_sec: text });
  await expect(validation).rejects.toMatchObject({ path: 'ideal_cycle_sec', errors: [{ key }] });
});

test.each(['1.000', '1,000', '1.5', '0', '-5'])('refuses the ordered quantity %p', (text) => {
  expect(workOrderSchema.isValidSync({ ...WORK_ORDER, qty_ordered: text })).toBe(false);
});

test('casts the empty optional fields of a job card to null', () => {
  const card = { work_order_id: 'order', operation: 'Turning', seq: '10', qty_planned: '5' };
  expect(
    jobCardSchema.validateSync({ ...card, machine_id: '', ideal_cycle_sec: '' }),
  ).toMatchObject({ machine_id: null, shift_id: null, ideal_cycle_sec: null });
});

test('lets only a downtime reason be planned', () => {
  expect(reasonSchema.cast({ kind: 'scrap', label: 'Burrs', planned: true }).planned).toBe(false);
});

test.each([
  ['timezone', 'Mars/Olympus'],
  ['match_threshold', '0,59'],
  ['match_threshold', 0.95],
])('refuses a plant whose %s is %p', async (path, value) => {
  const validation = plantSettingsSchema.validate({ ...PLANT, [path]: value });
  await expect(validation).rejects.toMatchObject({ path });
});

test('gives machine codes that differ in case and spacing the same key', () => {
  expect(getUniqueKey('machines', { code: ' cnc  04' })).toBe(
    getUniqueKey('machines', { code: 'CNC 04' }),
  );
});

test('gives badge numbers that differ in leading zeros different keys', () => {
  expect(getUniqueKey('operators', { badge_no: '00417' })).not.toBe(
    getUniqueKey('operators', { badge_no: '417' }),
  );
});
