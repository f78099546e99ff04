import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.jsx';
import { SetupList } from '../../components/setup/SetupList.jsx';
import { SETUP_ICONS } from '../../constants/setupIcons.js';
import { useArchiveTabs } from '../../hooks/setup/useArchiveTabs.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { joinTextParts } from '../../utils/textParts.js';

export function MachineListScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const listProps = useArchiveTabs('machines', 'code');

  return (
    <SetupList
      name="machines"
      importKind="machines"
      onAdd={() => navigation.navigate(SETUP_ROUTES.machineForm)}
      getSearchTexts={(machine) => [machine.code, machine.name]}
      renderRow={(machine) => (
        <ListRow
          icon={SETUP_ICONS.machines}
          title={machine.code}
          subtitle={joinTextParts([
            machine.name,
            t('machines.cycle', { seconds: machine.ideal_cycle_sec }),
          ])}
          onPress={() => navigation.navigate(SETUP_ROUTES.machineForm, { id: machine.id })}
        />
      )}
      {...listProps}
    />
  );
}
