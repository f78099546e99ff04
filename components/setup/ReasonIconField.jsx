import { REASON_ICONS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormField } from '../../hooks/common/useFormField.js';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { FieldFrame } from '../common/form/FieldFrame.jsx';
import { IconButton } from '../common/IconButton.jsx';

/** Picks the icon of a downtime tile. Tapping the chosen icon clears it. */
export function ReasonIconField({ name, ...frameProps }) {
  const { t } = useTranslation('setup');
  const styles = useThemedStyles(createStyles);
  const { value, error, setValue } = useFormField(name);

  return (
    <FieldFrame error={error} {...frameProps}>
      <View role="radiogroup" style={styles.icons}>
        {Object.entries(REASON_ICONS).map(([iconName, icon]) => (
          <IconButton
            key={icon}
            role="radio"
            aria-checked={icon === value}
            label={t(`reasonIcons.${iconName}`)}
            variant="filled"
            icon={icon}
            color={icon === value ? 'brand' : 'text'}
            style={icon === value && styles.selected}
            onPress={() => setValue(icon === value ? null : icon)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const createStyles = ({ colors, tones, space }) => ({
  icons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  selected: { backgroundColor: tones.brand.tint, borderColor: colors.brand, borderWidth: 1 },
});
