import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { EmptyState } from '../../common/EmptyState.jsx';
import { QueryStateView } from '../../common/QueryStateView.jsx';
import { SegmentedTabs } from '../../common/SegmentedTabs.jsx';
import { DowntimeRow } from '../records/DowntimeRow.jsx';
import { EntryRow } from '../records/EntryRow.jsx';
import { SectionedList } from '../records/SectionedList.jsx';
import { SessionRow } from '../records/SessionRow.jsx';

const RECORD_TABS = {
  productionEntries: { Row: EntryRow, icon: 'cube-outline' },
  downtimeEvents: { Row: DowntimeRow, icon: 'timer-outline' },
  checkSessions: { Row: SessionRow, icon: 'person-outline' },
};

/** The day's entries, downtime or check-ins from `useMachineDetail`, under an optional `header`. */
export function MachineRecordList({ detail, header }) {
  const { t } = useTranslation('floor');
  const { formatNumber } = useFormatters();
  const { records, rowsByCollection, collection, setCollection } = detail;
  const { Row, icon } = RECORD_TABS[collection];
  const isReady = records.query.status === 'ready';
  const tabs = Object.keys(RECORD_TABS).map((value) => ({
    value,
    label: joinTextParts([
      t(`machine.tabs.${value}`),
      isReady && formatNumber(rowsByCollection[value].length),
    ]),
  }));

  return (
    <SectionedList
      sections={[{ rows: isReady ? rowsByCollection[collection] : [] }]}
      renderRow={(record) => <Row record={record} />}
      header={
        <>
          {header}
          <SegmentedTabs options={tabs} value={collection} onChange={setCollection} />
        </>
      }
      emptyState={
        <QueryStateView query={records.query}>
          <EmptyState
            icon={icon}
            title={t(`machine.empty.${collection}`)}
            message={t('machine.emptyMessage')}
          />
        </QueryStateView>
      }
    />
  );
}
