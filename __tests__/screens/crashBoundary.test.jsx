import { fireEvent, render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppearanceProvider } from '../../components/common/AppearanceProvider.jsx';
import { CrashBoundary } from '../../components/common/CrashBoundary.jsx';
import { ServicesContext } from '../../hooks/common/useServices.js';

test('a screen that failed to render can be reloaded', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const readTitle = jest.fn(() => {
    throw new Error('Render failed.');
  });
  const Screen = () => <Text>{readTitle()}</Text>;
  const view = render(
    <ServicesContext value={{ haptics: { tap: jest.fn() } }}>
      <AppearanceProvider deviceLocale={{ languageCode: 'en' }}>
        <CrashBoundary>
          <Screen />
        </CrashBoundary>
      </AppearanceProvider>
    </ServicesContext>,
  );
  const reloadButton = await view.findByRole(
    'button',
    { name: 'Reload screen' },
    { timeout: 30_000 },
  );

  readTitle.mockReturnValue('Live');
  fireEvent.press(reloadButton);
  expect(view.getByText('Live')).toBeOnTheScreen();
});
