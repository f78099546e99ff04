export const floorScreens = { tabs: {}, stack: {} };
