/** The Ionicons that a downtime tile can show, keyed by what each depicts. */
export const REASON_ICONS = {
  bolt: 'flash-outline',
  tools: 'construct-outline',
  box: 'cube-outline',
  wrench: 'build-outline',
  magnifier: 'search-outline',
  arrows: 'swap-horizontal-outline',
  drop: 'water-outline',
  people: 'people-outline',
  hourglass: 'hourglass-outline',
  thermometer: 'thermometer-outline',
  cup: 'cafe-outline',
  warning: 'warning-outline',
};

const defineReason = (kind, name, icon = null, planned = false) => ({ name, kind, planned, icon });

/** The reasons offered to a new plant. The label of each is `setup:usualReasons.<name>`. */
export const USUAL_REASONS = [
  defineReason('downtime', 'machineBreakdown', REASON_ICONS.bolt),
  defineReason('downtime', 'toolChange', REASON_ICONS.tools),
  defineReason('downtime', 'materialShortage', REASON_ICONS.box),
  defineReason('downtime', 'maintenance', REASON_ICONS.wrench, true),
  defineReason('downtime', 'qualityIssue', REASON_ICONS.magnifier),
  defineReason('downtime', 'changeover', REASON_ICONS.arrows),
  defineReason('downtime', 'cleaning', REASON_ICONS.drop, true),
  defineReason('downtime', 'meeting', REASON_ICONS.people, true),
  defineReason('reject', 'wrongDimension'),
  defineReason('reject', 'surfaceDefect'),
  defineReason('reject', 'failedTest'),
  defineReason('rework', 'burrs'),
  defineReason('rework', 'missedStep'),
  defineReason('rework', 'poorFinish'),
  defineReason('scrap', 'outOfTolerance'),
  defineReason('scrap', 'materialDefect'),
  defineReason('scrap', 'setupPart'),
];
