import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useOperationText } from '../../../hooks/kiosk/useOperationText.js';
import { useSyncSummary } from '../../../hooks/kiosk/useSyncSummary.js';
import {
  requestSync,
  selectPendingOperations,
  selectReviewItems,
} from '../../../redux/kiosk/index.js';
import { AppButton } from '../../common/AppButton.jsx';
import { EmptyState } from '../../common/EmptyState.jsx';
import { ListRow } from '../../common/ListRow.jsx';
import { ModalSheet } from '../../common/ModalSheet.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';
import { GroupedRow } from '../../common/RowGroup.jsx';
import { TonePill } from '../../common/TonePill.jsx';
import { StorageNotice } from './StorageNotice.jsx';

const OPERATION_ICONS = {
  session_opened: 'log-in-outline',
  session_closed: 'log-out-outline',
  entry_recorded: 'cube-outline',
  entry_voided: 'arrow-undo-outline',
  downtime_started: 'stop-circle-outline',
  downtime_classified: 'pricetag-outline',
  downtime_ended: 'play-circle-outline',
  job_card_started: 'albums-outline',
  job_card_paused: 'pause-outline',
  job_card_completed: 'flag-outline',
  supervisor_requested: 'hand-left-outline',
};

/** `cause` is set for an item that needs review. */
function OutboxRow({ operation, cause }) {
  const { t } = useTranslation('kiosk');
  const { title, details } = useOperationText(operation);
  const lines = [details, cause && t(`records:reviewCauses.${cause}`)];
  return (
    <ListRow
      icon={OPERATION_ICONS[operation?.type] ?? 'document-outline'}
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <TonePill
          tone={cause ? 'down' : 'idle'}
          icon={cause ? 'alert-circle-outline' : 'time-outline'}
          label={cause ? t('sync.needsReview') : t('sync.waiting')}
        />
      }
    />
  );
}

/** Lists the items that need review, then the pending operations in sending order. */
export function SyncSheet({ onClose }) {
  const { t } = useTranslation('kiosk');
  const dispatch = useDispatch();
  const { connection, pendingCount, reviewCount, heldCount } = useSyncSummary();
  const operations = useSelector(selectPendingOperations);
  const reviewItems = useSelector(selectReviewItems);
  const rows = useMemo(
    () => [
      ...reviewItems,
      ...operations.map((operation) => ({ id: operation.client_id, operation })),
    ],
    [reviewItems, operations],
  );
  const isOffline = connection === 'offline';

  return (
    <ModalSheet title={t('sync.title')} scrolls={rows.length === 0} onClose={onClose}>
      {(isOffline || pendingCount > 0) && (
        <NoticeBanner
          tone={isOffline ? 'idle' : 'brand'}
          icon={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
          title={isOffline ? t('sync.offlineTitle') : t('sync.sendingTitle')}
          message={t('sync.safeMessage')}
          trailing={
            <AppButton
              variant="secondary"
              icon="refresh-outline"
              label={t('sync.tryNow')}
              onPress={() => dispatch(requestSync())}
            />
          }
        />
      )}
      <StorageNotice />
      {reviewCount > 0 && <NoticeBanner tone="down" message={t('sync.reviewMessage')} />}
      {heldCount > 0 && <NoticeBanner message={t('sync.held', { count: heldCount })} />}
      {rows.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          tone="running"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => row.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
              <OutboxRow operation={item.operation} cause={item.cause} />
            </GroupedRow>
          )}
        />
      )}
    </ModalSheet>
  );
}
