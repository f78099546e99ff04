import { USUAL_REASONS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useMessageText } from '../common/useMessageText.js';
import { useToast } from '../common/useToast.js';
import { useCallable } from '../staff/useCallable.js';

/** Returns the props of the button that adds the usual reasons, in the language on screen. */
export function useAddUsualReasons() {
  const { t } = useTranslation('setup');
  const { showSuccess, showError } = useToast();
  const getMessageText = useMessageText();
  const { mutate, isPending } = useCallable('addReasons', {
    onSuccess: (result) =>
      showSuccess({ title: t('reasons.added', { count: result.added_count }) }),
    onError: (error) => showError({ title: getMessageText(error) }),
  });

  function addUsualReasons() {
    const reasons = USUAL_REASONS.map(({ name, ...fields }) => ({
      ...fields,
      label: t(`usualReasons.${name}`),
    }));
    mutate({ reasons });
  }

  return {
    label: t('reasons.addUsual'),
    icon: 'sparkles-outline',
    loading: isPending,
    onPress: addUsualReasons,
  };
}
