export const setupScreens = { tabs: {}, stack: {} };
