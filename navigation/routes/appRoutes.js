export const AUTH_ROUTES = { signIn: 'SignIn', passwordReset: 'PasswordReset', pairing: 'Pairing' };
export const STAFF_ROUTES = { tabs: 'StaffTabs', account: 'Account' };
