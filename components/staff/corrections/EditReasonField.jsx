import { MAX_EDIT_REASON_LENGTH } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useFormField } from '../../../hooks/common/useFormField.js';
import { ChoiceChip } from '../../common/ChoiceChip.jsx';
import { FormTextField } from '../../common/form/FormTextField.jsx';

/** Why a correction is made: typed, or taken from the usual `suggestions` with one tap. */
export function EditReasonField({ suggestions, isOptional }) {
  const { t } = useTranslation('floor');
  const { value, setValue } = useFormField('edit_reason');
  const texts = suggestions.map((suggestion) => t(`corrections.suggestions.${suggestion}`));

  return (
    <View style={styles.field}>
      <FormTextField
        name="edit_reason"
        label={isOptional ? t('corrections.optionalReason') : t('corrections.reason')}
        placeholder={t('corrections.reasonPlaceholder')}
        maxLength={MAX_EDIT_REASON_LENGTH}
      />
      <View style={styles.suggestions}>
        {texts.map((text) => (
          <ChoiceChip
            key={text}
            label={text}
            selected={text === value}
            onPress={() => setValue(text)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
