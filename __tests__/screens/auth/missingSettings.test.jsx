import { render } from '@testing-library/react-native';
import { MissingSettingsScreen } from '../../../screens/auth/MissingSettingsScreen.jsx';
import { listMissingSettings } from '../../../services/api/firebaseSettings.js';

test('a build without its API key names that setting alone', async () => {
  const settingNames = listMissingSettings({ projectId: 'plant', apiKey: '', appId: 'app' });
  const view = render(
    <MissingSettingsScreen settingNames={settingNames} deviceLocale={{ languageCode: 'en' }} />,
  );
  const settings = await view.findAllByText(/^FIREBASE_/);
  expect(settings.map((setting) => setting.props.children)).toEqual(['FIREBASE_API_KEY']);
});
