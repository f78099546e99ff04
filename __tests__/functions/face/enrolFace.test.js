import { encodeEmbedding, FACE_MODEL_ID } from '@shiftmark/domain';
import { deleteFaceData, enrolFace } from '../../../functions/face/index.js';
import {
  createAxisEmbedding,
  createSimilarEmbedding,
} from '../../../test-utils/syntheticEmbeddings.js';
import {
  createKioskAccount,
  createStaffAccount,
  runCallableAs,
} from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

let plant;
let supervisor;
let operator;

beforeEach(async () => {
  plant = await createTestPlant();
  supervisor = await createStaffAccount(plant, 'supervisor');
  operator = await plant.addRecord('operators');
});

const encodeCaptures = (...axes) => axes.map((axis) => encodeEmbedding(createAxisEmbedding(axis)));

function enrol(overrides = {}, account = supervisor) {
  return runCallableAs(account, enrolFace, {
    operator_id: operator.id,
    has_consent: true,
    model_id: FACE_MODEL_ID,
    embeddings: encodeCaptures(0, 0, 0),
    ...overrides,
  });
}

const fetchVersion = async () => (await plant.ref.get()).get('credentials_version');

describe('enrolFace', () => {
  test('records the time and who took the consent', async () => {
    const { enrolled_at: enrolledAt } = await enrol();
    expect(await plant.fetchRecord('operators', operator.id)).toMatchObject({
      enrolled_at: enrolledAt,
      face_consent: { recorded_by: supervisor.uid, recorded_by_name: 'Dana Morris' },
    });
  });

  test('stores the template only in encrypted form', async () => {
    await enrol();
    const stored = await plant.fetchRecord('faceTemplates', operator.id);
    expect(stored).toEqual({
      id: operator.id,
      model_id: FACE_MODEL_ID,
      iv: expect.any(String),
      auth_tag: expect.any(String),
      ciphertext: expect.not.stringContaining(encodeCaptures(0)[0].slice(0, 32)),
    });
  });

  test('increments the credentials version', async () => {
    await enrol();
    expect(await fetchVersion()).toBe(1);
  });

  test("replaces the operator's own template", async () => {
    await enrol();
    await enrol();
    expect(await plant.fetchRecords('faceTemplates')).toHaveLength(1);
  });

  test('refuses captures of different people', async () => {
    await expect(enrol({ embeddings: encodeCaptures(0, 0, 1) })).rejects.toMatchObject({
      details: { key: 'face:errors.differentPeople' },
    });
  });

  test("refuses another operator's face, and names them", async () => {
    const other = await plant.addRecord('operators', { full_name: 'Omar Haddad', badge_no: '7' });
    await enrol({ operator_id: other.id });
    await expect(enrol()).rejects.toMatchObject({
      details: { key: 'face:errors.duplicateFace', params: { name: 'Omar Haddad', badge: '7' } },
    });
  });

  test('accepts a lookalike of another operator', async () => {
    const other = await plant.addRecord('operators');
    await enrol({ operator_id: other.id });
    await enrol({ embeddings: Array(3).fill(encodeEmbedding(createSimilarEmbedding(0, 0.62))) });
    expect(await plant.fetchRecords('faceTemplates')).toHaveLength(2);
  });

  test('enrols one of two operators who are given the same face at once', async () => {
    const other = await plant.addRecord('operators');
    await Promise.allSettled([enrol(), enrol({ operator_id: other.id })]);
    expect(await plant.fetchRecords('faceTemplates')).toHaveLength(1);
  });

  test('refuses an archived operator', async () => {
    await plant.updateRecord('operators', operator.id, { archived: true });
    await expect(enrol()).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  test("does not find another plant's operator", async () => {
    const outsider = await createStaffAccount(await createTestPlant(), 'admin');
    await expect(enrol({}, outsider)).rejects.toMatchObject({ code: 'not-found' });
  });

  test.each([
    ['no consent', { has_consent: false }],
    ['another model', { model_id: 'other-model' }],
    ['two captures', { embeddings: encodeCaptures(0, 0) }],
    ['short embeddings', { embeddings: ['AQID', 'AQID', 'AQID'] }],
    ['zero embeddings', { embeddings: Array(3).fill('A'.repeat(256)) }],
    ['an oversized request', { photo: 'x'.repeat(3000) }],
  ])('refuses %s', async (_, overrides) => {
    await expect(enrol(overrides)).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('refuses a manager', async () => {
    const manager = await createStaffAccount(plant, 'manager');
    await expect(enrol({}, manager)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('deleteFaceData', () => {
  const deleteAs = (account) =>
    runCallableAs(account, deleteFaceData, { operator_id: operator.id });

  beforeEach(() => enrol());

  test('deletes the template', async () => {
    await deleteAs(supervisor);
    expect(await plant.fetchRecords('faceTemplates')).toEqual([]);
  });

  test('leaves the operator as they were before enrolment', async () => {
    await deleteAs(supervisor);
    expect(await plant.fetchRecord('operators', operator.id)).toEqual(operator);
  });

  test('increments the credentials version', async () => {
    await deleteAs(supervisor);
    expect(await fetchVersion()).toBe(2);
  });

  test('refuses a kiosk', async () => {
    const kiosk = await createKioskAccount(plant, 'machine');
    await expect(deleteAs(kiosk)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
