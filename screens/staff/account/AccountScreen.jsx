import { SUPERVISING_ROLES } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppButton } from '../../../components/common/AppButton.jsx';
import { AppText } from '../../../components/common/AppText.jsx';
import { ChoiceSheet } from '../../../components/common/ChoiceSheet.jsx';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog.jsx';
import { LanguageSheet } from '../../../components/common/LanguageSheet.jsx';
import { ListRow } from '../../../components/common/ListRow.jsx';
import { RowGroup } from '../../../components/common/RowGroup.jsx';
import { ScreenLayout } from '../../../components/common/ScreenLayout.jsx';
import { ApprovalPinSheet } from '../../../components/staff/account/ApprovalPinSheet.jsx';
import { ProfileCard } from '../../../components/staff/account/ProfileCard.jsx';
import { useSignOut } from '../../../hooks/auth/useSignOut.js';
import { useLocale } from '../../../hooks/common/useLocale.js';
import { useServices } from '../../../hooks/common/useServices.js';
import { usePlantData } from '../../../hooks/staff/usePlantData.js';
import { useStaffUser } from '../../../hooks/staff/useStaffUser.js';
import { LANGUAGE_DETAILS } from '../../../localization/languages.js';
import { selectPreferences, setAppearance } from '../../../redux/slices/preferencesSlice.js';

const APPEARANCE_ICONS = {
  system: 'contrast-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function AccountScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const signOut = useSignOut();
  const user = useStaffUser();
  const { plant } = usePlantData();
  const { appVersion } = useServices();
  const { language } = useLocale();
  const { appearance } = useSelector(selectPreferences);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);

  const appearanceOptions = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`appearance.${value}`),
  }));

  return (
    <ScreenLayout title={t('title')}>
      <ProfileCard user={user} plantName={plant.name} />
      <RowGroup>
        {SUPERVISING_ROLES.includes(user.role) && (
          <ListRow
            icon="keypad-outline"
            tone={user.has_approval_pin ? undefined : 'idle'}
            title={t('pin.title')}
            subtitle={user.has_approval_pin ? t('pin.isSet') : t('pin.isNotSet')}
            onPress={() => setOpenModal('pin')}
          />
        )}
        <ListRow
          icon={APPEARANCE_ICONS[appearance]}
          title={t('appearance.title')}
          subtitle={t(`appearance.${appearance}`)}
          onPress={() => setOpenModal('appearance')}
        />
        <ListRow
          icon="globe-outline"
          title={t('common:language')}
          subtitle={LANGUAGE_DETAILS[language].nativeName}
          onPress={() => setOpenModal('language')}
        />
      </RowGroup>
      <AppButton
        variant="danger"
        icon="log-out-outline"
        label={t('common:actions.signOut')}
        onPress={() => setOpenModal('signOut')}
      />
      <AppText variant="caption" color="textMuted" centered>
        {t('version', { version: appVersion })}
      </AppText>

      {openModal === 'pin' && <ApprovalPinSheet onClose={closeModal} />}
      <ChoiceSheet
        visible={openModal === 'appearance'}
        title={t('appearance.title')}
        options={appearanceOptions}
        value={appearance}
        onSelect={(value) => dispatch(setAppearance(value))}
        onClose={closeModal}
      />
      <LanguageSheet visible={openModal === 'language'} onClose={closeModal} />
      <ConfirmDialog
        visible={openModal === 'signOut'}
        destructive
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut}
        onCancel={closeModal}
      />
    </ScreenLayout>
  );
}
