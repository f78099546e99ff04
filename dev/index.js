import { registerRootComponent } from 'expo';
import { DeviceLauncher } from './launcher/DeviceLauncher.jsx';

registerRootComponent(DeviceLauncher);
