import { IMPORT_FIELDS } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinTextParts } from '../../utils/textParts.js';
import { ChoiceSheet } from '../common/ChoiceSheet.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { RowGroup } from '../common/RowGroup.jsx';

/** The column of each field. Pressing a field picks another column for it. */
export function ImportMappingRows({ kind, layout, onSetColumn }) {
  const { t } = useTranslation('import');
  const [editedField, setEditedField] = useState(null);
  const columnOptions = layout.columns.map(({ label, sample }, index) => ({
    value: index,
    label: label || t('mapping.unnamedColumn', { number: index + 1 }),
    description: sample ? t('mapping.sample', { sample }) : undefined,
  }));

  function renderField({ name }) {
    const column = columnOptions[layout.mapping[name]];
    const isMissing = layout.missing_fields.includes(name);
    const emptyText = isMissing ? t('mapping.choose') : t('mapping.none');
    return (
      <ListRow
        key={name}
        title={t(`fields.${name}`)}
        subtitle={column ? joinTextParts([column.label, column.description]) : emptyText}
        pill={isMissing ? { tone: 'down', label: t('mapping.required') } : null}
        onPress={() => setEditedField(name)}
      />
    );
  }

  return (
    <>
      <RowGroup>{IMPORT_FIELDS[kind].map(renderField)}</RowGroup>
      <ChoiceSheet
        visible={editedField !== null}
        title={editedField && t('mapping.sheetTitle', { field: t(`fields.${editedField}`) })}
        options={[...columnOptions, { value: null, label: t('mapping.none') }]}
        value={layout.mapping[editedField]}
        onSelect={(columnIndex) => onSetColumn(editedField, columnIndex)}
        onClose={() => setEditedField(null)}
      />
    </>
  );
}
