const toMap = (...lists) =>
  new Map(lists.flatMap((records = []) => records.map((record) => [record.id, record])));

/**
 * Joins the cached sources into the state that `projectOperations` starts from. Where two sources
 * hold one record, the later argument of `toMap` wins.
 */
export function createServerView(sources) {
  return {
    serverJobCards: toMap(sources.watchedJobCard, sources.completedJobCards, sources.openJobCards),
    serverEntries: toMap(sources.entries),
    sessions: toMap(sources.openSessions, sources.closedSessions),
    downtimeEvents: toMap(sources.openDowntime, sources.endedDowntime),
    supervisorCalls: toMap(sources.supervisorCalls),
    entries: sources.entries ?? [],
    jobCardChanges: new Map(),
  };
}
