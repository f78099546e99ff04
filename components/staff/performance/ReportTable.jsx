import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useReportNames } from '../../../hooks/staff/performance/useReportNames.js';
import { PERFORMANCE_ROUTES } from '../../../navigation/routes/performanceRoutes.js';
import { getInitialSort, sortReportRows } from '../../../utils/performance/rowSorting.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';
import { ExpandableList } from './ExpandableList.jsx';
import { ReportRow, TABLE_COLUMNS, TABLE_MAX_FONT_SCALE } from './ReportRow.jsx';

const INITIAL_ROW_COUNT = 6;

function SortHeader({ field, title, spokenName = title, variant, sort, onSort, style }) {
  const { t } = useTranslation('performance');
  const styles = useThemedStyles(createStyles);
  const isActive = sort.field === field;
  const direction = sort.isDescending ? 'descending' : 'ascending';
  const nextSort = isActive ? { field, isDescending: !sort.isDescending } : getInitialSort(field);

  return (
    <TouchSurface
      label={t(`table.sort.${isActive ? direction : 'inactive'}`, { name: spokenName })}
      onPress={() => onSort(nextSort)}
      style={[styles.header, style]}
    >
      <AppText
        variant={variant}
        color={isActive ? 'brand' : 'textMuted'}
        numberOfLines={2}
        maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
        style={styles.headerTitle}
      >
        {title}
      </AppText>
      {isActive && (
        <AppIcon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} color="brand" size={13} />
      )}
    </TouchSurface>
  );
}

/** The report's rows, sorted by the heading that was tapped. A row opens its own detail. */
export function ReportTable({ report }) {
  const { t } = useTranslation('performance');
  const navigation = useNavigation();
  const { getGroupName } = useReportNames();
  const styles = useThemedStyles(createStyles);
  const [sort, setSort] = useState(getInitialSort('oee'));
  const { request } = report;

  const rows = useMemo(() => {
    const addName = (row) => ({ ...row, name: getGroupName(request.groupBy, row.id) });
    return sortReportRows(report.rows.map(addName), sort);
  }, [report.rows, request.groupBy, getGroupName, sort]);
  const maxValues = Object.fromEntries(
    TABLE_COLUMNS.map(({ field }) => [field, Math.max(...rows.map((row) => row[field]))]),
  );
  const sortProps = { sort, onSort: setSort };

  return (
    <Card style={styles.card}>
      <View style={styles.headers}>
        <SortHeader
          field="name"
          title={t(`columns.${request.groupBy}`)}
          variant="label"
          style={styles.nameHeader}
          {...sortProps}
        />
        <SortHeader field="oee" title={t('figures.oee')} variant="label" {...sortProps} />
      </View>
      <View style={[styles.headers, styles.columnHeaders]}>
        {TABLE_COLUMNS.map(({ field, weight }) => (
          <SortHeader
            key={field}
            field={field}
            title={t(`table.short.${field}`)}
            spokenName={t(`table.spoken.${field}`)}
            variant="small"
            style={{ flex: weight }}
            {...sortProps}
          />
        ))}
      </View>
      <ExpandableList
        key={request.groupBy}
        items={rows}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(row) => (
          <ReportRow
            key={String(row.id)}
            row={row}
            maxValues={maxValues}
            onPress={() =>
              navigation.push(PERFORMANCE_ROUTES.rowDetail, { request, rowId: row.id })
            }
          />
        )}
      />
    </Card>
  );
}

const createStyles = ({ space }) => ({
  card: { gap: 0, paddingVertical: space.xs },
  headers: { flexDirection: 'row', gap: space.xs },
  columnHeaders: { marginTop: -space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  headerTitle: { flexShrink: 1 },
  nameHeader: { flex: 1 },
});
