import { MAX_REMARKS_LENGTH } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { useKioskLock } from '../../hooks/kiosk/useKioskLock.js';
import { AppButton } from '../common/AppButton.jsx';
import { AppIcon } from '../common/AppIcon.jsx';
import { AppText } from '../common/AppText.jsx';
import { InputBox } from '../common/InputBox.jsx';
import { ModalBackdrop } from '../common/ModalBackdrop.jsx';
import { TouchSurface } from '../common/TouchSurface.jsx';

function LengthCounter({ text }) {
  return (
    <AppText color="textMuted" tabular>
      {`${text.length}/${MAX_REMARKS_LENGTH}`}
    </AppText>
  );
}

/** The editor is at the top of the screen, since a landscape keyboard covers the lower half. */
function RemarksEditor({ value, onChange, onClose }) {
  const { t } = useTranslation('kiosk');
  const { recordActivity } = useKioskLock();
  const styles = useThemedStyles(createStyles);
  // A controlled input needs synchronous state, or fast typing moves the cursor.
  const [text, setText] = useState(value);

  function handleChangeText(newText) {
    recordActivity();
    setText(newText);
    onChange(newText);
  }

  return (
    <ModalBackdrop onClose={onClose} style={styles.backdrop}>
      <View role="dialog" aria-modal aria-label={t('remarks.title')} style={styles.editor}>
        <View style={styles.editorHeader}>
          <AppText role="heading" variant="title" style={styles.fill}>
            {t('remarks.title')}
          </AppText>
          <LengthCounter text={text} />
          <AppButton label={t('common:actions.done')} icon="checkmark" onPress={onClose} />
        </View>
        <InputBox
          autoFocus
          multiline
          disableFullscreenUI
          label={t('remarks.inputLabel')}
          placeholder={t('remarks.inputLabel')}
          maxLength={MAX_REMARKS_LENGTH}
          value={text}
          onChangeText={handleChangeText}
        />
      </View>
    </ModalBackdrop>
  );
}

/** Shows the remark, and opens its editor. */
export function RemarksButton({ value, onChange, disabled = false }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <TouchSurface
        label={value ? t('remarks.edit', { remarks: value }) : t('remarks.add')}
        disabled={disabled}
        onPress={() => setIsEditing(true)}
        style={styles.field}
      >
        <AppIcon name="create-outline" color="textMuted" size={22} />
        <AppText color={value ? 'text' : 'textMuted'} numberOfLines={1} style={styles.fill}>
          {value || t('remarks.add')}
        </AppText>
        <LengthCounter text={value} />
      </TouchSurface>
      {isEditing && !disabled && (
        <RemarksEditor value={value} onChange={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const createStyles = ({ colors, radii, sizes, space }) => ({
  fill: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.fill,
    borderRadius: radii.field,
  },
  backdrop: { alignItems: 'center', padding: sizes.gutter },
  editor: {
    width: '100%',
    maxWidth: 860,
    gap: space.md,
    padding: space.xl,
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
  },
  editorHeader: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
