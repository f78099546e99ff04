import { PerformanceDetailScreen } from '../../screens/staff/performance/PerformanceDetailScreen.jsx';
import { PerformanceScreen } from '../../screens/staff/performance/PerformanceScreen.jsx';
import { PERFORMANCE_ROUTES } from '../routes/performanceRoutes.js';

export const performanceScreens = {
  tabs: { [PERFORMANCE_ROUTES.report]: PerformanceScreen },
  stack: { [PERFORMANCE_ROUTES.rowDetail]: PerformanceDetailScreen },
};
