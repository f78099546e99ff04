import { DEFECT_REASON_KINDS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { selectActiveReasons } from '../../../redux/kiosk/index.js';
import { AppText } from '../../common/AppText.jsx';
import { ChoiceChip } from '../../common/ChoiceChip.jsx';

/** The reason chips of one defect `field`. They scroll when they do not fit. */
export function DefectReasons({ field, quantity, reasonId, onChoose }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  const reasons = useSelector((state) => selectActiveReasons(state, DEFECT_REASON_KINDS[field]));
  const question = t(`entry.reasonQuestions.${field}`, { count: quantity });

  return (
    <View style={styles.section}>
      <AppText variant="label">{question}</AppText>
      <ScrollView nestedScrollEnabled persistentScrollbar style={styles.scroller}>
        <View role="radiogroup" aria-label={question} style={styles.chips}>
          {reasons.map(({ id, label }) => (
            <ChoiceChip
              key={id}
              label={label}
              icon={id === reasonId ? 'checkmark' : undefined}
              selected={id === reasonId}
              onPress={() => onChoose(id)}
            />
          ))}
        </View>
        {reasons.length === 0 && <AppText color="idle">{t('entry.noReasons')}</AppText>}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ sizes, space, isCompact }) => ({
  section: { flexGrow: 1, gap: isCompact ? space.xs : space.sm },
  scroller: { flexGrow: 1, height: sizes.target },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
