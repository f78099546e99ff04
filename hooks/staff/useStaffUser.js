import { createContext, useContext } from 'react';

export const StaffUserContext = createContext(null);

/** Returns the signed-in `staffUsers` record, with its `uid`. */
export function useStaffUser() {
  return useContext(StaffUserContext);
}
