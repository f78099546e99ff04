import { indexById } from '@shiftmark/domain';
import { createContext, useContext, useMemo } from 'react';
import { combineQueryStates, useLiveDocument, useLiveQuery } from './useLiveQuery.js';

export const PlantDataContext = createContext(null);

/** Returns the plant and its live master data, archived records included, with their query state. */
export function usePlantData() {
  return useContext(PlantDataContext);
}

function useIndexedCollection(collection) {
  const query = useLiveQuery({ collection });
  const byId = useMemo(() => indexById(query.records), [query.records]);
  return useMemo(() => ({ ...query, byId }), [query, byId]);
}

/** Subscribes to the value of `PlantDataContext`. */
export function usePlantDataSubscription() {
  const plant = useLiveDocument('');
  const machines = useIndexedCollection('machines');
  const shifts = useIndexedCollection('shifts');
  const operators = useIndexedCollection('operators');
  const reasons = useIndexedCollection('reasons');

  return useMemo(
    () => ({
      ...combineQueryStates([plant, machines, shifts, operators, reasons]),
      plant: plant.record,
      machines: machines.records,
      shifts: shifts.records,
      operators: operators.records,
      reasons: reasons.records,
      machinesById: machines.byId,
      shiftsById: shifts.byId,
      operatorsById: operators.byId,
      reasonsById: reasons.byId,
    }),
    [plant, machines, shifts, operators, reasons],
  );
}
