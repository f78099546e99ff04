import {
  deriveJobCardStatus,
  filterJobCards,
  needsOverPlanApproval,
  sortJobCards,
} from '@shiftmark/domain';
import { RECORD_DEFAULTS } from '../../../test-utils/recordDefaults.js';

const buildCard = (id, fields) => ({ ...RECORD_DEFAULTS.jobCards, id, ...fields });
const getIds = (cards) => cards.map(({ id }) => id);

test.each([
  [100, 0, 80, false],
  [100, 80, 30, false],
  [100, 110, 1, true],
  [100, 120, 0, false],
  [15, 0, 16, false],
  [15, 0, 17, true],
])(
  'planned %i, done %i, logging %i good: approval needed is %p',
  (planned, done, good, expected) => {
    const jobCard = { qty_planned: planned, qty_good: done };
    expect(needsOverPlanApproval({ jobCard, good })).toBe(expected);
  },
);

describe('filterJobCards', () => {
  const cards = [
    buildCard('assigned', { assigned_operator_id: 'priya', machine_id: 'mill' }),
    buildCard('machine', { machine_id: 'lathe', shift_id: 'night' }),
    buildCard('shift', { shift_id: 'morning' }),
    buildCard('otherMachine', { machine_id: 'mill', shift_id: 'morning' }),
    buildCard('unassigned'),
    buildCard('completed', { machine_id: 'lathe', status: 'completed' }),
    buildCard('closedOrder', { machine_id: 'lathe', work_order_status: 'closed' }),
  ];
  const context = { operatorId: 'priya', machineId: 'lathe', shiftId: 'morning' };

  test.each([
    [['mine'], ['assigned']],
    [['machine'], ['machine', 'shift']],
    [
      ['mine', 'machine'],
      ['assigned', 'machine', 'shift'],
    ],
    [['all'], ['assigned', 'machine', 'shift', 'otherMachine', 'unassigned']],
  ])('with %j gives %j', (filters, expectedIds) => {
    expect(getIds(filterJobCards(cards, { ...context, filters }))).toEqual(expectedIds);
  });

  test("gives only the machine's own cards outside every shift", () => {
    const filtered = filterJobCards(cards, { ...context, shiftId: null, filters: ['machine'] });
    expect(getIds(filtered)).toEqual(['machine']);
  });
});

test('sortJobCards orders by status, then due date, then seq', () => {
  const cards = [
    buildCard('active', { status: 'active', due_date: '2027-03-01' }),
    buildCard('paused', { status: 'paused', due_date: '2027-02-01' }),
    buildCard('firstStep', { seq: 10 }),
    buildCard('secondStep', { seq: 20 }),
    buildCard('dueLater', { seq: 5, due_date: '2027-01-19' }),
    buildCard('noDueDate', { seq: 1, due_date: null }),
  ];
  expect(getIds(sortJobCards([...cards].reverse()))).toEqual(getIds(cards));
});

test.each([
  ['pending', { isHeld: false }, 'pending'],
  ['pending', { isHeld: true }, 'active'],
  ['pending', { isHeld: false, wasStarted: true }, 'paused'],
  ['active', { isHeld: false }, 'paused'],
  ['completed', { isHeld: true }, 'completed'],
  ['cancelled', { isHeld: true }, 'cancelled'],
])('a %s card with %j is %s', (status, usage, expected) => {
  expect(deriveJobCardStatus({ status }, usage)).toBe(expected);
});
