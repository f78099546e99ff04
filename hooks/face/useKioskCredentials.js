import { matchOperator } from '@shiftmark/domain';
import { createContext, useContext, useSyncExternalStore } from 'react';

export const CredentialStoreContext = createContext(null);

/** Returns the kiosk's cached credentials (see `createCredentialStore`) and matches against them. */
export function useKioskCredentials() {
  const store = useContext(CredentialStoreContext);
  const { status, templates, approvers } = useSyncExternalStore(store.subscribe, store.getSnapshot);

  return {
    status,
    approvers,
    enrolledCount: templates.length,
    refresh: store.refresh,
    /** Returns `{ operator, score }` or null. */
    identifyOperator: (embedding, { operatorsById, matchThreshold }) =>
      matchOperator(embedding, { templates, operatorsById, matchThreshold }),
  };
}
