import { StyleSheet } from 'react-native';
import { createEnrolledPlant, presentFace } from '../../../test-utils/kioskDriver.js';
import { renderKioskApp } from '../../../test-utils/renderApp.jsx';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';

function getLayoutDirection(element) {
  let ancestor = element;
  while (!StyleSheet.flatten(ancestor.props.style)?.direction) ancestor = ancestor.parent;
  return StyleSheet.flatten(ancestor.props.style).direction;
}

async function renderArabicOperator() {
  const plant = await createEnrolledPlant();
  await plant.updateRecord('operators', plant.operator.id, { language: 'ar' });
  const app = await renderKioskApp(plant);
  await presentFace(app);
  await app.findByText('اختر بطاقة عمل');
  return app;
}

test('the kiosk stays awake and asks for landscape', async () => {
  const app = await renderKioskApp(await createWorkingPlant());

  await app.findByText('Tap to check in');

  expect(app.services.display.keepAwake).toHaveBeenCalledTimes(1);
  expect(app.services.display.lockLandscape).toHaveBeenCalledTimes(1);
});

test("the language button sets the kiosk's language", async () => {
  const app = await renderKioskApp(await createWorkingPlant());
  await app.findByText('Tap to check in');

  await app.press('English');
  await app.press('Español', 'radio');

  expect(await app.findByText('Toca para entrar')).toBeOnTheScreen();
});

test("check-out returns from the operator's language to the kiosk's", async () => {
  const app = await renderArabicOperator();

  await app.press('تسجيل الانصراف');
  await app.press('تأكيد');

  expect(await app.findByText('Tap to check in')).toBeOnTheScreen();
});

test('Arabic lays the form out right to left, and its number pad left to right', async () => {
  const app = await renderArabicOperator();

  await app.press(/^Turning/);

  expect(getLayoutDirection(await app.findByLabelText('إرسال'))).toBe('rtl');
  expect(getLayoutDirection(app.getByLabelText('7'))).toBe('ltr');
});
