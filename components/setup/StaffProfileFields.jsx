import { STAFF_ROLES } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/common/useFormField.js';
import { FormSelectField } from '../common/form/FormSelectField.jsx';
import { FormTextField } from '../common/form/FormTextField.jsx';

export function StaffProfileFields() {
  const { t } = useTranslation('setup');
  const { value: chosenRole } = useFormField('role');
  const roleOptions = STAFF_ROLES.map((role) => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`staffUsers.roleHints.${role}`),
  }));

  return (
    <>
      <FormTextField name="display_name" label={t('fields.fullName')} autoCapitalize="words" />
      <FormSelectField
        name="role"
        label={t('fields.role')}
        hint={t(`staffUsers.roleHints.${chosenRole}`)}
        options={roleOptions}
      />
    </>
  );
}
