/** The tone and icon of each machine status. Its word is `common:machineStatus.<status>`. */
export const MACHINE_STATUS_STYLES = {
  running: { tone: 'running', icon: 'play' },
  idle: { tone: 'idle', icon: 'pause' },
  down: { tone: 'down', icon: 'alert-circle' },
  offline: { tone: 'neutral', icon: 'cloud-offline' },
};
