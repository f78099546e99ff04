import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton.jsx';
import { QueryStateView } from '../../../components/common/QueryStateView.jsx';
import { ScreenLayout } from '../../../components/common/ScreenLayout.jsx';
import { AccountButton } from '../../../components/staff/AccountButton.jsx';
import { LiveSkeleton } from '../../../components/staff/live/LiveSkeleton.jsx';
import { MachineGrid } from '../../../components/staff/live/MachineGrid.jsx';
import { StaleDataNotice } from '../../../components/staff/live/StaleDataNotice.jsx';
import { SetupPrompt } from '../../../components/staff/records/SetupPrompt.jsx';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useBoardLayout } from '../../../hooks/staff/live/useBoardLayout.js';
import { useLiveBoard } from '../../../hooks/staff/live/useLiveBoard.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { joinTextParts } from '../../../utils/textParts.js';

export function LiveScreen() {
  const { t } = useTranslation('floor');
  const { formatDuration } = useFormatters();
  const { getShiftTitle } = useRecordTexts();
  const board = useLiveBoard();
  const layout = useBoardLayout(board.machineCount);
  const { query, occurrence, now } = board;

  const shiftText = joinTextParts([
    getShiftTitle(occurrence?.shift_id),
    occurrence && t('live.timeLeft', { duration: formatDuration(occurrence.end_at - now) }),
  ]);
  const headerAction = (
    <>
      {layout.isTablet && (
        <AppButton
          role="switch"
          aria-checked={layout.isWallBoard}
          variant={layout.isWallBoard ? 'tinted' : 'secondary'}
          icon={layout.isWallBoard ? 'tv' : 'tv-outline'}
          label={layout.isWallBoard ? t('live.wallBoardOn') : t('live.wallBoard')}
          onPress={layout.toggleWallBoard}
        />
      )}
      <AccountButton />
    </>
  );

  return (
    <ScreenLayout
      isTab
      scrolls={false}
      maxWidth="100%"
      title={t('common:tabs.Live')}
      subtitle={query.status === 'ready' ? shiftText : null}
      headerAction={headerAction}
    >
      <QueryStateView query={query} skeleton={<LiveSkeleton columnCount={layout.columnCount} />}>
        <StaleDataNotice lastUpdatedAt={board.lastUpdatedAt} />
        {board.machineCount > 0 ? (
          <MachineGrid board={board} layout={layout} />
        ) : (
          <SetupPrompt
            icon="pulse-outline"
            title={t('live.noActivity')}
            message={t('live.noMachines')}
            actionLabel={t('live.addFirstMachine')}
          />
        )}
      </QueryStateView>
    </ScreenLayout>
  );
}
