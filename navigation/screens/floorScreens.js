import { JobCardProgressScreen } from '../../screens/staff/live/JobCardProgressScreen.jsx';
import { LiveScreen } from '../../screens/staff/live/LiveScreen.jsx';
import { FLOOR_ROUTES } from '../routes/floorRoutes.js';

export const floorScreens = {
  tabs: { [FLOOR_ROUTES.live]: LiveScreen },
  stack: { [FLOOR_ROUTES.jobCardProgress]: JobCardProgressScreen },
};
