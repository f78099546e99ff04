import { groupByKey } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { OPEN_SUPERVISOR_CALLS_QUERY } from '../../../services/api/queries/floorQueries.js';
import { useMessageText } from '../../common/useMessageText.js';
import { useToast } from '../../common/useToast.js';
import { useCallable } from '../useCallable.js';
import { useLiveQuery } from '../useLiveQuery.js';

/** Returns the unacknowledged calls as one array for each machine, the longest waiting first. */
export function useSupervisorCalls() {
  const { records } = useLiveQuery(OPEN_SUPERVISOR_CALLS_QUERY);
  const calls = [...records].sort((first, second) => first.occurred_at - second.occurred_at);
  return [...groupByKey(calls, (call) => call.machine_id).values()];
}

/** Returns `acknowledge()`, which acknowledges all of `calls`, and whether it is in progress. */
export function useCallAcknowledgement(calls) {
  const { t } = useTranslation('floor');
  const { showError } = useToast();
  const getMessageText = useMessageText();
  const { mutateAsync, isPending } = useCallable('acknowledgeSupervisorCall');

  async function acknowledge() {
    try {
      await Promise.all(calls.map(({ id }) => mutateAsync({ id })));
    } catch (error) {
      showError({ title: t('calls.failed'), message: getMessageText(error) });
    }
  }
  return { acknowledge, isPending };
}
