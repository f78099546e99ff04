export const DEMO_PLANT_ID = 'northfield';
export const DEMO_KIOSK_MACHINE_ID = 'cnc-04';
export const DEMO_PASSWORD = 'shiftmark-demo';
export const DEMO_APPROVAL_PIN = '246810';

export const DEMO_ACCOUNTS = {
  supervisor: {
    email: 'supervisor@northfield.example',
    display_name: 'Dana Morris',
    role: 'supervisor',
  },
  manager: { email: 'manager@northfield.example', display_name: 'Marcus Webb', role: 'manager' },
  admin: { email: 'admin@northfield.example', display_name: 'Alex Novak', role: 'admin' },
  newPlantAdmin: { email: 'admin@riverside.example', display_name: 'Robin Clarke', role: 'admin' },
};
