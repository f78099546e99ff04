export const FLOOR_ROUTES = {
  live: 'Live',
  operators: 'Operators',
  jobCardProgress: 'JobCardProgress',
  machineDetail: 'MachineDetail',
  entryDetail: 'EntryDetail',
  downtimeDetail: 'DowntimeDetail',
  sessionDetail: 'SessionDetail',
  jobCardDetail: 'JobCardDetail',
  correction: 'Correction',
  reviewList: 'ReviewList',
  reviewDetail: 'ReviewDetail',
  operatorHistory: 'OperatorHistory',
};
