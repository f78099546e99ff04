import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { QueryStateView } from '../../../components/common/QueryStateView.jsx';
import { ScreenLayout } from '../../../components/common/ScreenLayout.jsx';
import { StaleDataNotice } from '../../../components/staff/live/StaleDataNotice.jsx';
import { DayPickerButton } from '../../../components/staff/machine/DayPickerButton.jsx';
import { MachineRecordList } from '../../../components/staff/machine/MachineRecordList.jsx';
import { MachineStatusCard } from '../../../components/staff/machine/MachineStatusCard.jsx';
import { PeriodCard } from '../../../components/staff/machine/PeriodCard.jsx';
import { SPACE } from '../../../constants/theme.js';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useMachineDetail } from '../../../hooks/staff/machine/useMachineDetail.js';
import { joinTextParts } from '../../../utils/textParts.js';

const MIN_TWO_COLUMN_WIDTH = 840;
const MAX_TWO_COLUMN_WIDTH = 1200;

function MachineDetailContent({ detail, hasTwoColumns }) {
  const { summary, selection, records, now } = detail;
  const overview = (
    <>
      <MachineStatusCard summary={summary} />
      <PeriodCard machine={summary.machine} selection={selection} records={records} now={now} />
    </>
  );
  if (!hasTwoColumns) return <MachineRecordList detail={detail} header={overview} />;

  return (
    <View style={styles.columns}>
      <ScrollView style={styles.column} contentContainerStyle={styles.overview}>
        {overview}
      </ScrollView>
      <View style={styles.column}>
        <MachineRecordList detail={detail} />
      </View>
    </View>
  );
}

export function MachineDetailScreen({ route }) {
  const { formatDate } = useFormatters();
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const detail = useMachineDetail(route.params.machineId);
  const { day, currentDate, showDate } = detail.selection;
  const machine = detail.summary?.machine;

  return (
    <ScreenLayout
      scrolls={false}
      maxWidth={hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : undefined}
      title={joinTextParts([machine?.code, machine?.name])}
      subtitle={formatDate(day.date)}
      headerAction={<DayPickerButton date={day.date} maxDate={currentDate} onChange={showDate} />}
    >
      <QueryStateView query={detail.query}>
        <StaleDataNotice lastUpdatedAt={detail.lastUpdatedAt} />
        {machine && <MachineDetailContent detail={detail} hasTwoColumns={hasTwoColumns} />}
      </QueryStateView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.lg },
  column: { flex: 1 },
  overview: { gap: SPACE.md, paddingBottom: SPACE.xxl },
});
