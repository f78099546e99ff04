import { useMemo } from 'react';
import { formatShiftHours } from '../../utils/shiftHours.js';
import { sortByText } from '../../utils/textSorting.js';
import { usePlantData } from '../staff/usePlantData.js';

function buildOptions(records, assignedId, sortField, describeRecord) {
  const choices = records.filter((record) => !record.archived || record.id === assignedId);
  return sortByText(choices, sortField).map((record) => ({
    value: record.id,
    ...describeRecord(record),
  }));
}

/** Returns select options of the records in use, and of archived ones that `jobCard` still names. */
export function useAssignmentOptions(jobCard) {
  const { machines, shifts, operators } = usePlantData();
  return useMemo(
    () => ({
      machines: buildOptions(machines, jobCard?.machine_id, 'code', (machine) => ({
        label: machine.code,
        description: machine.name,
      })),
      shifts: buildOptions(shifts, jobCard?.shift_id, 'start_time', (shift) => ({
        label: shift.name,
        description: formatShiftHours(shift),
      })),
      operators: buildOptions(
        operators,
        jobCard?.assigned_operator_id,
        'full_name',
        (operator) => ({
          label: operator.full_name,
          description: operator.badge_no,
        }),
      ),
    }),
    [jobCard, machines, operators, shifts],
  );
}
