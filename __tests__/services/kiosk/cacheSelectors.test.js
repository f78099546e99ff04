import { selectActiveOperators, selectActiveReasons } from '../../../redux/kiosk/index.js';
import { createOfflineKiosk, createRecord } from '../../../test-utils/outbox/kioskStore.js';

test('reasons are in the order of their numbers', async () => {
  const labels = ['Fault 10', 'Fault 2'];
  const reasons = labels.map((label) => createRecord('reasons', label, { label }));
  const kiosk = await createOfflineKiosk({ sources: { reasons } });
  expect(kiosk.select(selectActiveReasons, 'downtime')).toMatchObject([
    { label: 'Fault 2' },
    { label: 'Fault 10' },
  ]);
});

test('the active operators leave out inactive and archived ones', async () => {
  const operators = [
    createRecord('operators', 'priya'),
    createRecord('operators', 'omar', { active: false }),
    createRecord('operators', 'mateo', { archived: true }),
  ];
  const kiosk = await createOfflineKiosk({ sources: { operators } });
  expect(kiosk.select(selectActiveOperators)).toMatchObject([{ id: 'priya' }]);
});
