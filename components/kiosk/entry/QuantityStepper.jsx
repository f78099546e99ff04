import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useHoldToRepeat } from '../../../hooks/kiosk/useHoldToRepeat.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { DirectionalView } from '../../common/DirectionalView.jsx';
import { IconButton } from '../../common/IconButton.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';

const FIELD_TONES = { good: 'running', rejected: 'down', rework: 'idle', scrap: 'down' };
const MAX_QUANTITY_IN_LARGE_TYPE = 999;

function StepButton({ onStep, ...buttonProps }) {
  const styles = useThemedStyles(createStyles);
  const pressProps = useHoldToRepeat(onStep);
  return <IconButton variant="filled" style={styles.stepButton} {...pressProps} {...buttonProps} />;
}

/** One quantity of the entry. A tap on its figure makes the number pad type into it. */
export function QuantityStepper({ field, quantity, isSelected, needsReason, onSelect, onStep }) {
  const { t } = useTranslation('kiosk');
  const { formatNumber } = useFormatters();
  const { isCompact } = useTheme();
  const styles = useThemedStyles(createStyles);
  const label = t(`quantities.labels.${field}`);

  return (
    <View style={[styles.stepper, isSelected && styles.selected]}>
      <TouchSurface
        role="radio"
        label={`${label} ${formatNumber(quantity)}`}
        aria-checked={isSelected}
        onPress={onSelect}
      >
        <View style={styles.labelRow}>
          <AppText
            variant="label"
            color={FIELD_TONES[field]}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
          {needsReason && <AppIcon name="help-circle" color="idle" size={isCompact ? 18 : 20} />}
        </View>
        <AppText
          variant="figure"
          color={quantity > 0 ? 'text' : 'textMuted'}
          centered
          tabular
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.quantity, quantity <= MAX_QUANTITY_IN_LARGE_TYPE && styles.largeQuantity]}
        >
          {formatNumber(quantity)}
        </AppText>
      </TouchSurface>
      <DirectionalView direction="ltr" style={styles.stepButtons}>
        <StepButton
          icon="remove"
          label={t('entry.decrease', { label })}
          onStep={() => onStep(-1)}
        />
        <StepButton icon="add" label={t('entry.increase', { label })} onStep={() => onStep(1)} />
      </DirectionalView>
    </View>
  );
}

const createStyles = ({ colors, radii, space, shadow, isCompact }) => ({
  stepper: {
    flex: 1,
    padding: isCompact ? space.xs + 2 : space.sm + 2,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    borderWidth: 2,
    ...shadow,
  },
  selected: { borderColor: colors.brand },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  label: { flexShrink: 1 },
  quantity: { lineHeight: isCompact ? 52 : 74 },
  largeQuantity: { fontSize: isCompact ? 42 : 58 },
  stepButtons: { flexDirection: 'row', gap: isCompact ? space.xs : space.sm },
  stepButton: { flex: 1, minHeight: isCompact ? 56 : 60 },
});
