import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnsubmittedNotice } from '../../components/kiosk/entry/UnsubmittedNotice.jsx';
import { WorkActionBar } from '../../components/kiosk/frame/WorkActionBar.jsx';
import { WorkFrame } from '../../components/kiosk/frame/WorkFrame.jsx';
import { WorkNotice } from '../../components/kiosk/frame/WorkNotice.jsx';
import { JobCardTile } from '../../components/kiosk/jobCards/JobCardTile.jsx';
import { JobCardToolbar } from '../../components/kiosk/jobCards/JobCardToolbar.jsx';
import { NoJobCards } from '../../components/kiosk/jobCards/NoJobCards.jsx';
import { TileGrid } from '../../components/kiosk/TileGrid.jsx';
import { useIsPortrait } from '../../hooks/kiosk/useIsPortrait.js';
import { useJobCardList } from '../../hooks/kiosk/useJobCardList.js';
import { useSessionNotice } from '../../hooks/kiosk/useSessionNotice.js';

export function JobCardsScreen() {
  const { t } = useTranslation('kiosk');
  const isPortrait = useIsPortrait();
  const list = useJobCardList();
  const notice = useSessionNotice();

  const renderTile = (jobCard) => (
    <JobCardTile
      jobCard={jobCard}
      today={list.today}
      otherMachineCode={list.getOtherMachineCode(jobCard)}
      onPress={list.openJobCard}
    />
  );

  return (
    <WorkFrame>
      <JobCardToolbar list={list} />
      {notice ? <WorkNotice {...notice} /> : <UnsubmittedNotice message={t('jobCards.draft')} />}
      <View style={styles.list}>
        {list.jobCards.length > 0 ? (
          <TileGrid
            // A new filter starts at the top of the list.
            key={list.filters.join()}
            records={list.jobCards}
            columnCount={isPortrait ? 1 : 2}
            renderTile={renderTile}
          />
        ) : (
          <NoJobCards list={list} />
        )}
      </View>
      <WorkActionBar />
    </WorkFrame>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
