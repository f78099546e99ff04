import { ImportScreen } from '../../screens/integrations/ImportScreen.jsx';
import { SignalKeyScreen } from '../../screens/integrations/SignalKeyScreen.jsx';
import { INTEGRATIONS_ROUTES } from '../routes/integrationsRoutes.js';

export const integrationsScreens = {
  stack: {
    [INTEGRATIONS_ROUTES.import]: ImportScreen,
    [INTEGRATIONS_ROUTES.signalKey]: SignalKeyScreen,
  },
};
