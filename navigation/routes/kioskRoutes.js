export const KIOSK_ROUTES = {
  idle: 'Idle',
  faceCheckIn: 'FaceCheckIn',
  supervisorCheckIn: 'SupervisorCheckIn',
  jobCards: 'JobCards',
  productionEntry: 'ProductionEntry',
  checkOut: 'CheckOut',
};

/** The params keep the card's assignment, so that the screen can detect a reassignment. */
export function createEntryRoute(jobCard) {
  return {
    name: KIOSK_ROUTES.productionEntry,
    params: {
      jobCardId: jobCard.id,
      assignedOperatorId: jobCard.assigned_operator_id,
      assignedMachineId: jobCard.machine_id,
    },
  };
}

/** Returns the entry form of `activeJobCard`, or the card list when it is null. */
export function getWorkRoute(activeJobCard) {
  return activeJobCard ? createEntryRoute(activeJobCard) : { name: KIOSK_ROUTES.jobCards };
}
