import {
  callSupervisor,
  checkInOperator,
  checkOutOperator,
  chooseDowntimeReason,
  endDowntime,
  finishJobCard,
  pauseJobCard,
  selectActiveJobCard,
  selectOpenDowntime,
  selectOpenJobCards,
  selectOpenSession,
  startJobCard,
  submitEntryDraft,
  undoLastEntry,
  updateEntryDraft,
} from '../../../redux/kiosk/index.js';

/** Returns the thunk of a plausible next action at `kiosk`. About four in five are entries. */
export function chooseOperatorAction({ plant, operators, random }, kiosk) {
  const { toolChange, breakdown, maintenance, scrap } = plant.reasons;
  const checkIn = () =>
    checkInOperator({
      operatorId: random.drawItem(operators).id,
      matchScore: 0.8,
      isHandoverConfirmed: true,
    });
  const pickCard = () => startJobCard(random.drawItem(kiosk.select(selectOpenJobCards))?.id);
  const pickReason = () =>
    chooseDowntimeReason(random.drawItem([toolChange, breakdown, maintenance]).id);

  if (!kiosk.select(selectOpenSession)) return checkIn();
  if (!kiosk.select(selectActiveJobCard)) return pickCard();
  if (kiosk.select(selectOpenDowntime) && random.drawInteger(1, 3) === 1) return endDowntime();

  const rareActions = [
    checkIn,
    pickCard,
    pickReason,
    pickReason,
    pauseJobCard,
    finishJobCard,
    undoLastEntry,
    undoLastEntry,
    () => checkOutOperator({ isMachineStillDown: random.drawBoolean() }),
    () => callSupervisor({ cause: 'assistance' }),
  ];
  if (random.drawInteger(1, 8) === 1) return random.drawItem(rareActions)();

  const values = { good: random.drawInteger(1, 9), scrap: random.drawInteger(0, 1) };
  kiosk.dispatch(updateEntryDraft({ ...values, reasonIds: { scrap: scrap.id } }));
  return submitEntryDraft();
}
