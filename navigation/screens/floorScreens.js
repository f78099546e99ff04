import { CorrectionScreen } from '../../screens/staff/corrections/CorrectionScreen.jsx';
import { JobCardProgressScreen } from '../../screens/staff/live/JobCardProgressScreen.jsx';
import { LiveScreen } from '../../screens/staff/live/LiveScreen.jsx';
import { MachineDetailScreen } from '../../screens/staff/machine/MachineDetailScreen.jsx';
import { OperatorHistoryScreen } from '../../screens/staff/operators/OperatorHistoryScreen.jsx';
import { OperatorsScreen } from '../../screens/staff/operators/OperatorsScreen.jsx';
import { DowntimeDetailScreen } from '../../screens/staff/records/DowntimeDetailScreen.jsx';
import { EntryDetailScreen } from '../../screens/staff/records/EntryDetailScreen.jsx';
import { JobCardDetailScreen } from '../../screens/staff/records/JobCardDetailScreen.jsx';
import { SessionDetailScreen } from '../../screens/staff/records/SessionDetailScreen.jsx';
import { ReviewDetailScreen } from '../../screens/staff/review/ReviewDetailScreen.jsx';
import { ReviewListScreen } from '../../screens/staff/review/ReviewListScreen.jsx';
import { FLOOR_ROUTES } from '../routes/floorRoutes.js';

export const floorScreens = {
  tabs: {
    [FLOOR_ROUTES.live]: LiveScreen,
    [FLOOR_ROUTES.operators]: OperatorsScreen,
  },
  stack: {
    [FLOOR_ROUTES.jobCardProgress]: JobCardProgressScreen,
    [FLOOR_ROUTES.machineDetail]: MachineDetailScreen,
    [FLOOR_ROUTES.entryDetail]: EntryDetailScreen,
    [FLOOR_ROUTES.downtimeDetail]: DowntimeDetailScreen,
    [FLOOR_ROUTES.sessionDetail]: SessionDetailScreen,
    [FLOOR_ROUTES.jobCardDetail]: JobCardDetailScreen,
    [FLOOR_ROUTES.correction]: CorrectionScreen,
    [FLOOR_ROUTES.reviewList]: ReviewListScreen,
    [FLOOR_ROUTES.reviewDetail]: ReviewDetailScreen,
    [FLOOR_ROUTES.operatorHistory]: OperatorHistoryScreen,
  },
};
