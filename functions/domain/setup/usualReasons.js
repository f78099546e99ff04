const defineReason = (kind, name, icon = null, planned = false) => ({ name, kind, planned, icon });

/** The reasons offered to a new plant. The label of each is `setup:usualReasons.<name>`. */
export const USUAL_REASONS = [
  defineReason('downtime', 'machineBreakdown', 'flash-outline'),
  defineReason('downtime', 'toolChange', 'construct-outline'),
  defineReason('downtime', 'materialShortage', 'cube-outline'),
  defineReason('downtime', 'maintenance', 'build-outline', true),
  defineReason('downtime', 'qualityIssue', 'search-outline'),
  defineReason('downtime', 'changeover', 'swap-horizontal-outline'),
  defineReason('downtime', 'cleaning', 'water-outline', true),
  defineReason('downtime', 'meeting', 'people-outline', true),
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
