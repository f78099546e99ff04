import { APPROVAL_PIN_LENGTH } from '@shiftmark/domain';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useApprovalPinForm } from '../../../hooks/staff/account/useApprovalPinForm.js';
import { AppText } from '../../common/AppText.jsx';
import { FormErrorNotice } from '../../common/form/FormErrorNotice.jsx';
import { FormSubmitButton } from '../../common/form/FormSubmitButton.jsx';
import { FormTextField } from '../../common/form/FormTextField.jsx';
import { ModalSheet } from '../../common/ModalSheet.jsx';

const PIN_INPUT_PROPS = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: APPROVAL_PIN_LENGTH,
  icon: 'keypad-outline',
};

export function ApprovalPinSheet({ onClose }) {
  const { t } = useTranslation('account');
  const form = useApprovalPinForm({ onSaved: onClose });
  return (
    <FormikProvider value={form}>
      <ModalSheet
        title={t('pin.title')}
        onClose={onClose}
        footer={<FormSubmitButton label={t('pin.save')} />}
      >
        <AppText color="textSecondary">
          {t('pin.explanation', { length: APPROVAL_PIN_LENGTH })}
        </AppText>
        <FormTextField name="pin" label={t('pin.newPin')} {...PIN_INPUT_PROPS} />
        <FormTextField name="repeated_pin" label={t('pin.repeatPin')} {...PIN_INPUT_PROPS} />
        <FormErrorNotice />
      </ModalSheet>
    </FormikProvider>
  );
}
