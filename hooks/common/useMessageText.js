import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toUserMessage } from '../../utils/userMessages.js';

/** Returns a function that turns an error, or a `{ key, params }` message, into text for users. */
export function useMessageText() {
  const { t } = useTranslation();
  return useCallback(
    (errorOrMessage) => {
      const { key, params } = toUserMessage(errorOrMessage);
      return t(key, params);
    },
    [t],
  );
}
