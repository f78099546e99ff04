import { GROUPING_FIELDS } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useReportNames } from '../../../hooks/staff/performance/useReportNames.js';
import { usePlantData } from '../../../hooks/staff/usePlantData.js';
import { sortByText } from '../../../utils/textSorting.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { ChoiceSheet } from '../../common/ChoiceSheet.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';

function FilterChip({ grouping, records, value, onChange }) {
  const { t } = useTranslation('performance');
  const { getGroupName } = useReportNames();
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`columns.${grouping}`);
  const allLabel = t(`filters.all.${grouping}`);
  const isSet = value !== undefined;
  const valueName = isSet ? getGroupName(grouping, value) : allLabel;
  const color = isSet ? 'brand' : 'textSecondary';

  const listOptions = () => [
    { value: undefined, label: allLabel },
    ...sortByText(
      records.map(({ id }) => ({ value: id, label: getGroupName(grouping, id) })),
      'label',
    ),
  ];

  return (
    <>
      <TouchSurface
        label={t('filters.label', { name: title, value: valueName })}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.chip, isSet && styles.setChip]}>
          <AppText
            variant="caption"
            weight="medium"
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {isSet ? valueName : title}
          </AppText>
          <AppIcon name="chevron-down" size={14} color={color} />
        </View>
      </TouchSurface>
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={listOptions()}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** One chip for each of shift, machine and operator. `onChange(field, undefined)` clears one. */
export function ReportFilters({ filters, onChange }) {
  const { shifts, machines, operators } = usePlantData();
  const styles = useThemedStyles(createStyles);
  const recordsByGrouping = { shift: shifts, machine: machines, operator: operators };

  return (
    <View style={styles.row}>
      {Object.entries(GROUPING_FIELDS).map(([grouping, field]) => (
        <FilterChip
          key={grouping}
          grouping={grouping}
          records={recordsByGrouping[grouping]}
          value={filters[field]}
          onChange={(id) => onChange(field, id)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors, tones, radii, space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -6 },
  target: { flexGrow: 1, flexShrink: 1, maxWidth: 200, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  setChip: { backgroundColor: tones.brand.tint, borderColor: tones.brand.border },
  label: { flexGrow: 1, flexShrink: 1 },
});
