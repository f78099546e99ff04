import { useFormikContext } from 'formik';
import { useMessageText } from '../../../hooks/common/useMessageText.js';
import { NoticeBanner } from '../NoticeBanner.jsx';

/** Shows the error of a failed submit that `useSubmitForm` could not put beside a field. */
export function FormErrorNotice() {
  const { status } = useFormikContext();
  const getMessageText = useMessageText();
  return status?.error ? <NoticeBanner tone="down" message={getMessageText(status.error)} /> : null;
}
