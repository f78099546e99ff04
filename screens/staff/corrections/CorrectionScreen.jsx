import { useTranslation } from 'react-i18next';
import { CorrectionForm } from '../../../components/staff/corrections/CorrectionForm.jsx';
import { RecordLoader } from '../../../components/staff/records/RecordLoader.jsx';
import { CORRECTIONS } from '../../../hooks/staff/corrections/correctionDefinitions.js';

/** `route.params` are the correction's `name` and the `id` of its record. */
export function CorrectionScreen({ route }) {
  const { t } = useTranslation('floor');
  const { name, id } = route.params;
  return (
    <RecordLoader
      collection={CORRECTIONS[name].collection}
      id={id}
      title={t(`corrections.${name}.title`)}
    >
      {(record) => <CorrectionForm name={name} record={record} />}
    </RecordLoader>
  );
}
