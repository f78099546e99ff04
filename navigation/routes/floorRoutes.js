export const FLOOR_ROUTES = {
  live: 'Live',
  operators: 'Operators',
  activeJobCards: 'ActiveJobCards',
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
