import { REASON_KINDS } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.jsx';
import { TonePill } from '../../components/common/TonePill.jsx';
import { SetupList } from '../../components/setup/SetupList.jsx';
import { useAddUsualReasons } from '../../hooks/setup/useAddUsualReasons.js';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { sortByText } from '../../utils/textSorting.js';

export function ReasonListScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const plantData = usePlantData();
  const usualReasonsAction = useAddUsualReasons();
  const [kind, setKind] = useState(REASON_KINDS[0]);

  const reasons = sortByText(
    plantData.reasons.filter((reason) => reason.kind === kind),
    'label',
  );
  const options = REASON_KINDS.map((value) => ({ value, label: t(`reasons.kinds.${value}`) }));

  function renderPill(reason) {
    if (!reason.active) return <TonePill icon="archive-outline" label={t('reasons.archived')} />;
    return reason.planned ? <TonePill tone="planned" label={t('reasons.planned')} /> : undefined;
  }

  return (
    <SetupList
      name="reasons"
      query={plantData}
      records={reasons.sort((first, second) => second.active - first.active)}
      isCollectionEmpty={plantData.reasons.length === 0}
      tabs={{ options, value: kind, onChange: setKind }}
      starterAction={usualReasonsAction}
      onAdd={() => navigation.navigate(SETUP_ROUTES.reasonForm, { kind })}
      getSearchTexts={(reason) => [reason.label]}
      renderRow={(reason) => (
        <ListRow
          icon={reason.icon ?? 'pricetag-outline'}
          title={reason.label}
          trailing={renderPill(reason)}
          onPress={() => navigation.navigate(SETUP_ROUTES.reasonForm, { id: reason.id })}
        />
      )}
    />
  );
}
