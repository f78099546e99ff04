export const PERFORMANCE_ROUTES = { report: 'Performance', rowDetail: 'PerformanceDetail' };
