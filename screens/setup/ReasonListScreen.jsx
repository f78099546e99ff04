import { REASON_KINDS } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.jsx';
import { SetupList } from '../../components/setup/SetupList.jsx';
import { useAddUsualReasons } from '../../hooks/setup/useAddUsualReasons.js';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { sortActiveFirst } from '../../utils/textSorting.js';

export function ReasonListScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const { reasons } = usePlantData();
  const usualReasonsAction = useAddUsualReasons();
  const [kind, setKind] = useState(REASON_KINDS[0]);

  const reasonsOfKind = sortActiveFirst(
    reasons.filter((reason) => reason.kind === kind),
    'label',
  );
  const options = REASON_KINDS.map((value) => ({ value, label: t(`reasons.kinds.${value}`) }));

  function getPill(reason) {
    if (!reason.active) return { icon: 'archive-outline', label: t('reasons.archived') };
    return reason.planned ? { tone: 'planned', label: t('reasons.planned') } : null;
  }

  return (
    <SetupList
      name="reasons"
      records={reasonsOfKind}
      isCollectionEmpty={reasons.length === 0}
      tabs={{ options, value: kind, onChange: setKind }}
      emptyAction={usualReasonsAction}
      onAdd={() => navigation.navigate(SETUP_ROUTES.reasonForm, { kind })}
      getSearchTexts={(reason) => [reason.label]}
      renderRow={(reason) => (
        <ListRow
          icon={reason.icon ?? 'pricetag-outline'}
          title={reason.label}
          pill={getPill(reason)}
          onPress={() => navigation.navigate(SETUP_ROUTES.reasonForm, { id: reason.id })}
        />
      )}
    />
  );
}
