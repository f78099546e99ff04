import { randomBytes } from 'node:crypto';
import { FACE_MODEL_ID } from '@shiftmark/domain';
import { waitFor } from '@testing-library/react-native';
import { hashSignalKey } from '../../../functions/signals/signalKeys.js';
import { callFunction } from '../../../services/api/callFunction.js';
import {
  addMorningShift,
  openFinishedReport,
  openOneShift,
  ROUNDING_CASE,
} from '../../../test-utils/performanceScreen.js';
import { createKioskAccount, createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestFirebase } from '../../../test-utils/testFirebase.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';

const EXPORT_OPTIONS = {
  report: /^Report,/,
  entries: /^Production entries,/,
  downtime: /^Downtime, Each/,
};

async function exportCsvText(app, kind) {
  await app.press('Export as CSV');
  await app.press(EXPORT_OPTIONS[kind]);
  await waitFor(() => expect(app.services.files.shareFile).toHaveBeenCalled());
  return app.services.files.shareFile.mock.calls[0][0].text;
}

/** Enrols the operator, sets a PIN and issues a signal key. Returns each secret in all its forms. */
async function addSecrets(plant) {
  const admin = await createTestFirebase({ account: await createStaffAccount(plant, 'admin') });
  const kiosk = await createTestFirebase({
    account: await createKioskAccount(plant, plant.machine.id),
  });
  const capture = randomBytes(192).toString('base64');
  const pin = '739184';
  await callFunction(admin, 'enrolFace', {
    operator_id: plant.operator.id,
    model_id: FACE_MODEL_ID,
    embeddings: [capture, capture, capture],
    has_consent: true,
  });
  await callFunction(admin, 'setApprovalPin', { pin });
  const { key } = await callFunction(admin, 'createSignalKey', { machine_id: plant.machine.id });
  const { templates, approvers } = await callFunction(kiosk, 'getKioskCredentials');
  const { ciphertext } = await plant.fetchRecord('faceTemplates', plant.operator.id);

  return {
    capture,
    template: templates[0].template,
    ciphertext,
    key,
    keyHash: hashSignalKey(key),
    pin,
    pinDigest: approvers[0].pin_hash.digest,
  };
}

test('the report has the figures on screen', async () => {
  const { app } = await openOneShift();
  expect(await exportCsvText(app, 'report')).toMatch(
    /\r\nCNC-04,[\d-]+,[\d-]+,77\.8,92\.2,86\.7,97\.2,97\.2,700,0,0,20,450,415,35,0,1\r\n/,
  );
});

test('an entry has its time, names, quantities and reasons', async () => {
  const { app, shift } = await openOneShift({ ...ROUNDING_CASE, remarks: 'Second pallet' });
  const text = await exportCsvText(app, 'entries');
  expect(text.split('\r\n')[1]).toBe(
    `${shift.date} 13:00:00,${shift.date},Morning,CNC-04,Priya Nair,WO-1042,Turning,700,0,0,20,,,Out of tolerance,Second pallet,Valid`,
  );
});

test('a remark that looks like a formula stays text', async () => {
  const { app } = await openOneShift({ ...ROUNDING_CASE, remarks: '=1+1' });
  expect(await exportCsvText(app, 'entries')).toContain(`,"'=1+1",`);
});

test('downtime has its length and reason', async () => {
  const { app, shift } = await openOneShift();
  expect(await exportCsvText(app, 'downtime')).toContain(
    `${shift.date} 09:35:00,35,Tool change,Unplanned`,
  );
});

test.each(Object.keys(EXPORT_OPTIONS))(
  'the %s export has no face template, signal key or approval PIN',
  async (kind) => {
    const plant = await createWorkingPlant();
    const secrets = await addSecrets(plant);
    await addMorningShift(plant, ROUNDING_CASE);
    const text = await exportCsvText(await openFinishedReport(plant), kind);

    expect(text).toContain('CNC-04');
    for (const secret of Object.values(secrets)) {
      expect(secret).toMatch(/^\S{6,}$/);
      expect(text).not.toContain(secret);
    }
  },
);
