import { useTranslation } from 'react-i18next';
import { InitialsAvatar } from '../../components/common/InitialsAvatar.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { SetupList } from '../../components/setup/SetupList.jsx';
import { useArchiveTabs } from '../../hooks/setup/useArchiveTabs.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';

export function OperatorListScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const listProps = useArchiveTabs('operators', 'full_name');

  function getPill(operator) {
    if (operator.archived) return null;
    if (!operator.active) return { label: t('operators.inactive') };
    if (!operator.enrolled_at) return { tone: 'idle', label: t('operators.notEnrolled') };
    return null;
  }

  return (
    <SetupList
      name="operators"
      importKind="operators"
      onAdd={() => navigation.navigate(SETUP_ROUTES.operatorForm)}
      getSearchTexts={(operator) => [operator.full_name, operator.badge_no]}
      renderRow={(operator) => (
        <ListRow
          leading={<InitialsAvatar name={operator.full_name} />}
          title={operator.full_name}
          subtitle={t('operators.badge', { number: operator.badge_no })}
          pill={getPill(operator)}
          onPress={() => navigation.navigate(SETUP_ROUTES.operatorForm, { id: operator.id })}
        />
      )}
      {...listProps}
    />
  );
}
