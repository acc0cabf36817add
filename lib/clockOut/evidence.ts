interface Evidence {
  recordedAt: string;
}

interface QueuedEvidence<Payload> {
  recordId: string;
  state: string;
  payload: Payload;
}

/** Adds queued records to the cached ones. A record that the server refused does not count. */
export function overlayEvidence<Payload extends Evidence>(
  records: readonly NoInfer<Payload & { id: string }>[],
  items: readonly QueuedEvidence<Payload>[],
): (Payload & { id: string })[] {
  const cachedIds = new Set(records.map((record) => record.id));
  const queuedRecords = items
    .filter((item) => item.state !== 'failed' && !cachedIds.has(item.recordId))
    .map((item) => ({ ...item.payload, id: item.recordId }));
  return [...records, ...queuedRecords];
}

/** Of two records with the same time, the later one in `records` applies. */
export function findLatest<Item extends Evidence>(records: readonly Item[]): Item | undefined {
  return [...records]
    .sort((first, second) => Date.parse(first.recordedAt) - Date.parse(second.recordedAt))
    .at(-1);
}

/** Returns a time that supersedes `previous`, even if the clock has moved backwards since. */
export function getSupersedingTime(now: number, previous: Partial<Evidence> | undefined): string {
  const earliestTime = previous?.recordedAt ? Date.parse(previous.recordedAt) + 1 : now;
  return new Date(Math.max(now, earliestTime)).toISOString();
}
