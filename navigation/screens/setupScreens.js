import { JobCardFormScreen } from '../../screens/setup/JobCardFormScreen.jsx';
import { JobCardListScreen } from '../../screens/setup/JobCardListScreen.jsx';
import { KioskFormScreen } from '../../screens/setup/KioskFormScreen.jsx';
import { KioskListScreen } from '../../screens/setup/KioskListScreen.jsx';
import { MachineFormScreen } from '../../screens/setup/MachineFormScreen.jsx';
import { MachineListScreen } from '../../screens/setup/MachineListScreen.jsx';
import { OperatorFormScreen } from '../../screens/setup/OperatorFormScreen.jsx';
import { OperatorListScreen } from '../../screens/setup/OperatorListScreen.jsx';
import { PairKioskScreen } from '../../screens/setup/PairKioskScreen.jsx';
import { PlantSettingsScreen } from '../../screens/setup/PlantSettingsScreen.jsx';
import { ReasonFormScreen } from '../../screens/setup/ReasonFormScreen.jsx';
import { ReasonListScreen } from '../../screens/setup/ReasonListScreen.jsx';
import { SetupScreen } from '../../screens/setup/SetupScreen.jsx';
import { ShiftFormScreen } from '../../screens/setup/ShiftFormScreen.jsx';
import { ShiftListScreen } from '../../screens/setup/ShiftListScreen.jsx';
import { StaffInviteScreen } from '../../screens/setup/StaffInviteScreen.jsx';
import { StaffUserFormScreen } from '../../screens/setup/StaffUserFormScreen.jsx';
import { StaffUserListScreen } from '../../screens/setup/StaffUserListScreen.jsx';
import { WorkOrderFormScreen } from '../../screens/setup/WorkOrderFormScreen.jsx';
import { WorkOrderListScreen } from '../../screens/setup/WorkOrderListScreen.jsx';
import { SETUP_ROUTES } from '../routes/setupRoutes.js';

export const setupScreens = {
  tabs: { [SETUP_ROUTES.tab]: SetupScreen },
  stack: {
    [SETUP_ROUTES.machines]: MachineListScreen,
    [SETUP_ROUTES.machineForm]: MachineFormScreen,
    [SETUP_ROUTES.shifts]: ShiftListScreen,
    [SETUP_ROUTES.shiftForm]: ShiftFormScreen,
    [SETUP_ROUTES.operators]: OperatorListScreen,
    [SETUP_ROUTES.operatorForm]: OperatorFormScreen,
    [SETUP_ROUTES.workOrders]: WorkOrderListScreen,
    [SETUP_ROUTES.workOrderForm]: WorkOrderFormScreen,
    [SETUP_ROUTES.jobCards]: JobCardListScreen,
    [SETUP_ROUTES.jobCardForm]: JobCardFormScreen,
    [SETUP_ROUTES.reasons]: ReasonListScreen,
    [SETUP_ROUTES.reasonForm]: ReasonFormScreen,
    [SETUP_ROUTES.kiosks]: KioskListScreen,
    [SETUP_ROUTES.kioskForm]: KioskFormScreen,
    [SETUP_ROUTES.kioskPairing]: PairKioskScreen,
    [SETUP_ROUTES.staffUsers]: StaffUserListScreen,
    [SETUP_ROUTES.staffUserForm]: StaffUserFormScreen,
    [SETUP_ROUTES.staffInvite]: StaffInviteScreen,
    [SETUP_ROUTES.plantSettings]: PlantSettingsScreen,
  },
};
