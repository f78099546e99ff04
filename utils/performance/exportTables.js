// Each builder returns a header row and data rows. `context` is `{ t, names, timezone }`.
import {
  DEFECT_FIELDS,
  getDefectReasonIds,
  MINUTE_MS,
  QUANTITY_FIELDS,
  toLocalDateTime,
} from '@shiftmark/domain';

const RATIO_FIELDS = ['oee', 'availability', 'performance', 'quality', 'first_pass_yield'];
const SUMMED_FIELDS = [
  ...QUANTITY_FIELDS,
  'planned_min',
  'run_min',
  'unplanned_downtime_min',
  'planned_downtime_min',
  'occurrence_count',
];

/** `columns` maps the key of each heading in `performance:columns` to its cell's getter. */
function buildTable(t, columns, items) {
  const getters = Object.values(columns);
  return [
    Object.keys(columns).map((key) => t(`performance:columns.${key}`)),
    ...items.map((item) => getters.map((getCell) => getCell(item))),
  ];
}

const createColumns = (fields, createGetter) =>
  Object.fromEntries(fields.map((field) => [field, createGetter(field)]));

export function buildReportTable(report, { t, names }) {
  const { groupBy, fromDate, toDate } = report.request;
  const columns = {
    [groupBy]: (row) => row.name,
    from_date: () => fromDate,
    to_date: () => toDate,
    ...createColumns(
      RATIO_FIELDS,
      (field) => (row) => (row[field] === null ? null : row[field] * 100),
    ),
    ...createColumns(SUMMED_FIELDS, (field) => (row) => row[field]),
  };
  return buildTable(t, columns, [
    ...report.rows.map((row) => ({ ...row, name: names.getGroupName(groupBy, row.id) })),
    { ...report.total, name: t('performance:columns.total') },
  ]);
}

function createRecordColumns({ names }) {
  return {
    shift_date: (record) => record.shift_date,
    shift: (record) => names.getGroupName('shift', record.shift_id),
    machine: (record) => names.getGroupName('machine', record.machine_id),
    operator: (record) => names.getGroupName('operator', record.operator_id),
    work_order: (record) => record.jobCard?.work_order_number,
    operation: (record) => record.jobCard?.operation,
  };
}

function createAuditColumns({ t }) {
  return {
    remarks: (record) => record.remarks,
    status: (record) => t(`performance:recordStatus.${record.status}`),
  };
}

/** `entries` have their `jobCard`. Voided ones are listed, and marked. */
export function buildEntryTable(entries, context) {
  const { t, names, timezone } = context;
  const reasonColumns = DEFECT_FIELDS.map((field) => [
    `${field}_reason`,
    (entry) => (entry[field] > 0 ? names.getReasonName(getDefectReasonIds(entry)[field]) : null),
  ]);
  const columns = {
    recorded_at: (entry) => toLocalDateTime(entry.recorded_at, timezone),
    ...createRecordColumns(context),
    ...createColumns(QUANTITY_FIELDS, (field) => (entry) => entry[field]),
    ...Object.fromEntries(reasonColumns),
    ...createAuditColumns(context),
  };
  return buildTable(t, columns, entries);
}

/** `events` have their `jobCard`. An open event has no end and no duration. */
export function buildDowntimeTable(events, context) {
  const { t, names, timezone } = context;
  const columns = {
    start_at: (event) => toLocalDateTime(event.start_at, timezone),
    end_at: (event) => event.end_at && toLocalDateTime(event.end_at, timezone),
    duration_min: (event) => event.end_at && (event.end_at - event.start_at) / MINUTE_MS,
    reason: (event) => names.getReasonName(event.reason_id),
    stop_kind: (event) => t(`performance:stopKinds.${event.planned ? 'planned' : 'unplanned'}`),
    source: (event) => t(`performance:sources.${event.source}`),
    ...createRecordColumns(context),
    ...createAuditColumns(context),
  };
  return buildTable(t, columns, events);
}
