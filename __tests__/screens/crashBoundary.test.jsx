import { waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RootNavigator } from '../../navigation/RootNavigator.jsx';
import { renderApp } from '../../test-utils/renderApp.jsx';

jest.mock('../../navigation/RootNavigator.jsx', () => ({ RootNavigator: jest.fn() }));

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  RootNavigator.mockImplementation(() => {
    throw new Error('Render failed.');
  });
  const app = await renderApp();
  await app.findByText('Something went wrong');
  return app;
}

test('a screen that failed to render can be reloaded', async () => {
  const app = await renderCrashedApp();
  RootNavigator.mockReturnValue(<Text>Live</Text>);
  await app.press('Reload screen');
  expect(app.getByText('Live')).toBeOnTheScreen();
});

test('the splash screen does not cover a crash of the first screen', async () => {
  const app = await renderCrashedApp();
  await waitFor(() => expect(app.services.hideSplash).toHaveBeenCalled());
});
