const STATUS_STYLES = {
  pending: { tone: 'neutral', icon: 'ellipse-outline' },
  active: { tone: 'running', icon: 'play' },
  paused: { tone: 'idle', icon: 'pause' },
  completed: { tone: 'brand', icon: 'checkmark' },
  cancelled: { tone: 'down', icon: 'close' },
};

/** Returns the `TonePill` props of a job card's status. */
export function getJobCardPill(t, { status }) {
  return { label: t(`common:jobCardStatuses.${status}`), ...STATUS_STYLES[status] };
}
