import {
  findEntryProblem,
  getDefectReasonIds,
  HOUR_MS,
  isPlausibleQuantity,
  sumEntryQuantities,
  toEntryFields,
  toEntryValues,
} from '@shiftmark/domain';

describe('findEntryProblem', () => {
  test.each([{ good: 1 }, { good: 99_999 }, { good: 0, scrap: 2, scrap_reason_id: 'r' }])(
    'accepts %j',
    (values) => expect(findEntryProblem(values)).toBeNull(),
  );

  test.each([-5, 1.5, 100_000, 'many'])('refuses a good quantity of %p', (good) => {
    expect(findEntryProblem({ good })).toMatchObject({
      field: 'good',
      key: 'common:validation.integerBetween',
    });
  });

  test('asks for a quantity when all are 0', () => {
    expect(findEntryProblem({ good: 0 })).toMatchObject({ key: 'records:validation.noQuantity' });
  });

  test.each(['rejected', 'rework', 'scrap'])('asks for the reason of %s parts', (field) => {
    expect(findEntryProblem({ good: 50, [field]: 2 })).toMatchObject({
      field: `${field}_reason_id`,
      key: `records:validation.${field}Reason`,
    });
  });

  test('refuses remarks over 250 characters', () => {
    expect(findEntryProblem({ good: 1, remarks: 'x'.repeat(251) })).toMatchObject({
      field: 'remarks',
    });
  });
});

describe('defect reasons', () => {
  test('are stored only for quantities above 0', () => {
    const values = { rejected: 0, scrap: 2, rejected_reason_id: 'dent', scrap_reason_id: 'crack' };
    expect(toEntryFields(values).reason_ids).toEqual(['crack']);
  });

  test('are mapped back to their quantities', () => {
    const entry = { rejected: 1, rework: 0, scrap: 2, reason_ids: ['dent', 'crack'] };
    expect(getDefectReasonIds(entry)).toEqual({ rejected: 'dent', rework: null, scrap: 'crack' });
  });

  test('survive conversion to form values and back', () => {
    const fields = {
      good: 5,
      rejected: 0,
      rework: 1,
      scrap: 2,
      reason_ids: ['a', 'b'],
      remarks: '',
    };
    expect(toEntryFields(toEntryValues(fields))).toEqual(fields);
  });
});

test('sumEntryQuantities leaves out voided entries', () => {
  const quantities = { good: 5, rejected: 1, rework: 2, scrap: 3 };
  const entries = ['valid', 'voided'].map((status) => ({ ...quantities, status }));
  expect(sumEntryQuantities(entries)).toEqual(quantities);
});

describe('isPlausibleQuantity with a 30 s cycle', () => {
  const isPlausible = (good, elapsedMs) =>
    isPlausibleQuantity({ values: { good }, idealCycleSec: 30, elapsedMs });

  test('accepts a tray of parts logged straight after check-in', () => {
    expect(isPlausible(50, 0)).toBe(true);
  });

  test("accepts a whole shift's output logged at its end", () => {
    expect(isPlausible(900, 8 * HOUR_MS)).toBe(true);
  });

  test("questions an hour's output with an extra digit", () => {
    expect(isPlausible(1000, HOUR_MS)).toBe(false);
  });
});
