import { MINUTE_MS, toLocalDate } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.jsx';
import { SetupList } from '../../components/setup/SetupList.jsx';
import { ShiftWeekChart } from '../../components/setup/ShiftWeekChart.jsx';
import { SETUP_ICONS } from '../../constants/setupIcons.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useNow } from '../../hooks/common/useNow.js';
import { useArchiveTabs } from '../../hooks/setup/useArchiveTabs.js';
import { useWeekdayText } from '../../hooks/setup/useWeekdayText.js';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { formatShiftHours } from '../../utils/shiftHours.js';
import { joinTextParts } from '../../utils/textParts.js';

export function ShiftListScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const { plant } = usePlantData();
  const { formatDate } = useFormatters();
  const { formatWeekdays } = useWeekdayText();
  const now = useNow(MINUTE_MS);
  const listProps = useArchiveTabs('shifts', 'start_time');
  const currentShifts = listProps.records.filter((shift) => !shift.archived);

  function getStartPill(shift) {
    const startsLater = !shift.archived && shift.valid_from > toLocalDate(now, plant.timezone);
    if (!startsLater) return null;
    const date = formatDate(shift.valid_from, 'short');
    return { tone: 'brand', label: t('shifts.from', { date }) };
  }

  function renderRow(shift) {
    return (
      <ListRow
        icon={SETUP_ICONS.shifts}
        title={shift.name}
        subtitle={joinTextParts([formatShiftHours(shift), formatWeekdays(shift.weekdays)])}
        pill={getStartPill(shift)}
        onPress={() => navigation.navigate(SETUP_ROUTES.shiftForm, { id: shift.id })}
      />
    );
  }

  return (
    <SetupList
      name="shifts"
      onAdd={() => navigation.navigate(SETUP_ROUTES.shiftForm)}
      getSearchTexts={(shift) => [shift.name, formatShiftHours(shift)]}
      header={currentShifts.length > 0 && <ShiftWeekChart shifts={currentShifts} />}
      renderRow={renderRow}
      {...listProps}
    />
  );
}
