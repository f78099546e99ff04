import { approvalPinField, createMessage } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useSubmitForm } from '../../common/useSubmitForm.js';
import { useToast } from '../../common/useToast.js';
import { useCallable } from '../useCallable.js';

const approvalPinFormSchema = object({
  pin: approvalPinField(),
  repeated_pin: string().test(
    'matchesPin',
    createMessage('account:pin.mismatch'),
    (value, { parent }) => value === parent.pin,
  ),
});

export function useApprovalPinForm({ onSaved }) {
  const { t } = useTranslation('account');
  const { showSuccess } = useToast();
  const setApprovalPin = useCallable('setApprovalPin', { gcTime: 0 });

  async function submit({ pin }) {
    await setApprovalPin.mutateAsync({ pin });
    onSaved();
    showSuccess({ title: t('pin.savedTitle'), message: t('pin.savedMessage') });
  }

  return useSubmitForm({
    initialValues: { pin: '', repeated_pin: '' },
    schema: approvalPinFormSchema,
    submit,
  });
}
