import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../common/useToast.js';

const REFUSAL_TOAST_MS = 8000;

/**
 * Returns a function that dispatches a kiosk action and resolves to its result. A refusal is shown
 * to the operator, unless its cause is the `handledCause`.
 */
export function useKioskAction() {
  const { t } = useTranslation('kiosk');
  const dispatch = useDispatch();
  const { showError } = useToast();

  return useCallback(
    async (action, { handledCause } = {}) => {
      const result = await dispatch(action);
      if (result.outcome === 'refused' && result.cause !== handledCause) {
        showError({
          title: t('refusals.title'),
          message: t(`refusals.causes.${result.cause}`),
          durationMs: REFUSAL_TOAST_MS,
        });
      }
      return result;
    },
    [dispatch, showError, t],
  );
}
