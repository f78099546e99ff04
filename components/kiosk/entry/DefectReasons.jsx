import { DEFECT_REASON_KINDS } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { selectActiveReasons } from '../../../redux/kiosk/index.js';
import { AppButton } from '../../common/AppButton.jsx';
import { AppText } from '../../common/AppText.jsx';
import { ChoiceChip } from '../../common/ChoiceChip.jsx';
import { ChoiceSheet } from '../../common/ChoiceSheet.jsx';

const MAX_REASONS_WITHOUT_LIST = 8;

/** The reason chips of one defect `field`. They scroll, and many also open as a searchable list. */
export function DefectReasons({ field, quantity, reasonId, onChoose }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  const reasons = useSelector((state) => selectActiveReasons(state, DEFECT_REASON_KINDS[field]));
  const question = t(`entry.reasonQuestions.${field}`, { count: quantity });
  const [isListOpen, setIsListOpen] = useState(false);
  const hasList = reasons.length > MAX_REASONS_WITHOUT_LIST;
  const selectedReason = reasons.find(({ id }) => id === reasonId);

  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText variant="label">{question}</AppText>
        {hasList && (
          <AppText variant="label" color="brand" numberOfLines={1} style={styles.answer}>
            {selectedReason?.label}
          </AppText>
        )}
      </View>
      <ScrollView nestedScrollEnabled persistentScrollbar style={styles.scrollView}>
        <View role="radiogroup" aria-label={question} style={styles.chips}>
          {hasList && (
            <AppButton
              variant="secondary"
              icon="search-outline"
              label={t('entry.allReasons', { quantity: reasons.length })}
              onPress={() => setIsListOpen(true)}
              style={styles.listButton}
            />
          )}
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
      <ChoiceSheet
        visible={isListOpen}
        title={question}
        options={reasons.map(({ id, label }) => ({ value: id, label }))}
        value={reasonId}
        onSelect={onChoose}
        onClose={() => setIsListOpen(false)}
      />
    </View>
  );
}

const createStyles = ({ sizes, space, isCompact }) => ({
  section: { flexGrow: 1, gap: isCompact ? space.xs : space.sm },
  titleRow: { flexDirection: 'row', gap: space.md },
  answer: { flex: 1 },
  listButton: { minHeight: sizes.target },
  scrollView: { flexGrow: 1, height: sizes.target },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
