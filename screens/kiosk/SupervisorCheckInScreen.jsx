import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { InitialsAvatar } from '../../components/common/InitialsAvatar.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { SearchField } from '../../components/common/SearchField.jsx';
import { ApprovalDialog } from '../../components/kiosk/approval/ApprovalDialog.jsx';
import { SessionConflictDialog } from '../../components/kiosk/checkIn/SessionConflictDialog.jsx';
import { KioskFrame } from '../../components/kiosk/frame/KioskFrame.jsx';
import { TileGrid } from '../../components/kiosk/TileGrid.jsx';
import { useIsPortrait } from '../../hooks/kiosk/useIsPortrait.js';
import { useSupervisorCheckIn } from '../../hooks/kiosk/useSupervisorCheckIn.js';
import { KIOSK_ROUTES } from '../../navigation/routes/kioskRoutes.js';

export function SupervisorCheckInScreen({ navigation }) {
  const { t } = useTranslation('kiosk');
  const isPortrait = useIsPortrait();
  const returnToIdle = () => navigation.popTo(KIOSK_ROUTES.idle);
  const checkIn = useSupervisorCheckIn({ onAbort: returnToIdle });
  const { operators, searchText, selectedOperator } = checkIn;

  const heading = (
    <>
      <IconButton icon="chevron-back" label={t('common:actions.back')} onPress={returnToIdle} />
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.fill}>
        {t('supervisorCheckIn.title')}
      </AppText>
    </>
  );
  const renderOperator = (operator) => (
    <RowGroup>
      <ListRow
        leading={<InitialsAvatar name={operator.full_name} />}
        title={operator.full_name}
        subtitle={t('supervisorCheckIn.badge', { badge: operator.badge_no })}
        onPress={() => checkIn.selectOperator(operator)}
      />
    </RowGroup>
  );

  return (
    <KioskFrame headerStart={heading}>
      <AppText color="textSecondary">{t('supervisorCheckIn.instruction')}</AppText>
      <SearchField
        disableFullscreenUI
        placeholder={t('supervisorCheckIn.searchPlaceholder')}
        value={searchText}
        onChangeText={checkIn.setSearchText}
      />
      <View style={styles.fill}>
        {operators.length > 0 ? (
          <TileGrid
            records={operators}
            columnCount={isPortrait ? 2 : 3}
            renderTile={renderOperator}
          />
        ) : (
          <EmptyState
            icon="people-outline"
            title={searchText ? t('common:noMatches') : t('supervisorCheckIn.noOperators')}
            message={t('supervisorCheckIn.noOperatorsMessage')}
          />
        )}
      </View>
      {selectedOperator && (
        <ApprovalDialog
          title={t('supervisorCheckIn.approvalTitle', { name: selectedOperator.full_name })}
          message={t('supervisorCheckIn.approvalMessage')}
          onApprove={checkIn.approveCheckIn}
          onCancel={checkIn.cancelApproval}
        />
      )}
      <SessionConflictDialog sessionStart={checkIn.sessionStart} />
    </KioskFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
