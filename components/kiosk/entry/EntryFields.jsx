import { QUANTITY_FIELDS } from '@shiftmark/domain';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { Card } from '../../common/Card.jsx';
import { RemarksButton } from '../RemarksButton.jsx';
import { DefectReasons } from './DefectReasons.jsx';
import { LastEntry } from './LastEntry.jsx';
import { QuantityStepper } from './QuantityStepper.jsx';

/** The steppers, above the reasons or the last entry. `form` is from `useEntryForm`. */
export function EntryFields({ form, canRepeat, onRepeat }) {
  const styles = useThemedStyles(createStyles);
  const { draft, reasonField } = form;

  return (
    <>
      <View style={styles.steppers}>
        {QUANTITY_FIELDS.map((field) => (
          <QuantityStepper
            key={field}
            field={field}
            quantity={draft[field]}
            isSelected={field === form.selectedField}
            needsReason={draft[field] > 0 && draft.reasonIds[field] === null}
            onSelect={() => form.selectField(field)}
            onStep={(step) => form.stepQuantity(field, step)}
          />
        ))}
      </View>
      <Card style={styles.details}>
        {reasonField ? (
          <DefectReasons
            key={reasonField}
            field={reasonField}
            quantity={draft[reasonField]}
            reasonId={draft.reasonIds[reasonField]}
            onChoose={(reasonId) => form.chooseReason(reasonField, reasonId)}
          />
        ) : (
          <LastEntry canRepeat={canRepeat} onRepeat={onRepeat} />
        )}
        <RemarksButton value={draft.remarks} onChange={form.setRemarks} />
      </Card>
    </>
  );
}

const createStyles = ({ space, isCompact }) => ({
  steppers: { flexDirection: 'row', gap: isCompact ? space.sm : space.md },
  details: {
    flexGrow: 1,
    gap: isCompact ? space.sm : space.md,
    paddingVertical: isCompact ? space.md : space.lg,
  },
});
