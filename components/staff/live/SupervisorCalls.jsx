import { MINUTE_MS } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import {
  useCallAcknowledgement,
  useSupervisorCalls,
} from '../../../hooks/staff/live/useSupervisorCalls.js';
import { useCanSupervise } from '../../../hooks/staff/records/useCanSupervise.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { AppButton } from '../../common/AppButton.jsx';
import { IconButton } from '../../common/IconButton.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';

const COLLAPSED_CALL_COUNT = 3;

function SupervisorCallBanner({ calls, now, style }) {
  const { t } = useTranslation('floor');
  const { formatDuration } = useFormatters();
  const { getMachineCode } = useRecordTexts();
  const canSupervise = useCanSupervise();
  const { acknowledge, isPending } = useCallAcknowledgement(calls);
  const [{ machine_id: machineId, cause, occurred_at: calledAt }] = calls;
  const waitingMs = now - calledAt;

  return (
    <NoticeBanner
      icon="hand-left-outline"
      title={t('calls.title', { machine: getMachineCode(machineId) })}
      message={joinTextParts([
        cause === 'not_recognised' ? t('calls.notRecognised') : t('calls.assistance'),
        waitingMs < MINUTE_MS ? t('justNow') : t('ago', { duration: formatDuration(waitingMs) }),
      ])}
      trailing={
        canSupervise && (
          <IconButton
            icon="checkmark"
            color="brand"
            label={t('calls.acknowledge')}
            disabled={isPending}
            onPress={acknowledge}
          />
        )
      }
      style={style}
    />
  );
}

/** A banner for each machine that is calling. Only the first few show until the rest are asked for. */
export function SupervisorCalls({ now, bannerStyle }) {
  const { t } = useTranslation('floor');
  const callGroups = useSupervisorCalls();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleGroups = isExpanded ? callGroups : callGroups.slice(0, COLLAPSED_CALL_COUNT);

  return (
    <>
      {visibleGroups.map((calls) => (
        <SupervisorCallBanner
          key={calls[0].machine_id}
          calls={calls}
          now={now}
          style={bannerStyle}
        />
      ))}
      {visibleGroups.length < callGroups.length && (
        <AppButton
          variant="tinted"
          label={t('calls.showAll', { callCount: callGroups.length })}
          onPress={() => setIsExpanded(true)}
          style={bannerStyle}
        />
      )}
    </>
  );
}
