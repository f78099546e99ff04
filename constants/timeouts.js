import { SECOND_MS } from '@shiftmark/domain';

/** How long signing in shows a spinner before it offers a retry. */
export const SIGN_IN_TIMEOUT_MS = 10 * SECOND_MS;
