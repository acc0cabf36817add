import type { Schemas } from '@/lib/api/types';

import { listThreadNotes, type NoteThread } from './thread';

type Shift = Pick<Schemas['Shift'], 'clientId' | 'clockInAt'>;
type Client = Pick<Schemas['Client'], 'id' | 'alertsChangedAt'>;
type ClientDocument = Pick<Schemas['Document'], 'id' | 'clientId' | 'title' | 'publishedAt'>;
type IncidentHandover = Schemas['IncidentHandover'];

export interface HandoverSources {
  userId: string;
  client: Client;
  /** The worker's own shifts. */
  shifts: readonly Shift[];
  /** The client's threads, newest first. */
  threads: readonly NoteThread[];
  incidentHandovers: readonly IncidentHandover[];
  documents: readonly ClientDocument[];
}

export interface Handover {
  /** Null if the phone knows of no earlier shift, in which case everything is new. */
  lastShiftAt: string | null;
  haveAlertsChanged: boolean;
  incidentHandovers: IncidentHandover[];
  threads: NoteThread[];
  documents: ClientDocument[];
}

/** Lists what others have added to a client's record since the worker last saw the client. */
export function buildHandover(sources: HandoverSources): Handover {
  const { userId, client } = sources;
  const lastShiftAt = findLastShiftTime(sources);
  const isNew = (time: string): boolean =>
    lastShiftAt === null || Date.parse(time) > Date.parse(lastShiftAt);

  return {
    lastShiftAt,
    haveAlertsChanged:
      lastShiftAt !== null && client.alertsChangedAt !== null && isNew(client.alertsChangedAt),
    incidentHandovers: sources.incidentHandovers
      .filter(({ clientId, authorId }) => clientId === client.id && authorId !== userId)
      .filter(({ changedAt }) => isNew(changedAt))
      .sort((first, second) => Date.parse(second.changedAt) - Date.parse(first.changedAt)),
    // A note that was written offline is new from the moment that it reached the server.
    threads: sources.threads.filter(
      (thread) =>
        thread.note.type !== 'incident' &&
        listThreadNotes(thread).some((note) => note.authorId !== userId && isNew(note.receivedAt)),
    ),
    documents: sources.documents.filter(
      ({ clientId, publishedAt }) => clientId === client.id && isNew(publishedAt),
    ),
  };
}

export function countHandoverItems(handover: Handover): number {
  const { haveAlertsChanged, incidentHandovers, threads, documents } = handover;
  return Number(haveAlertsChanged) + incidentHandovers.length + threads.length + documents.length;
}

function findLastShiftTime({ userId, client, shifts, threads }: HandoverSources): string | null {
  // The handover is read before clock-in, so anything that arrived during that shift is unread.
  const clockInTimes = shifts.flatMap(({ clientId, clockInAt }) =>
    clientId === client.id && clockInAt !== null ? [clockInAt] : [],
  );
  const lastClockInAt = clockInTimes
    .sort((first, second) => Date.parse(first) - Date.parse(second))
    .at(-1);
  // Shifts are cached for a week, but a shift note can show an earlier one.
  const lastOwnNote = threads.find(({ note }) => note.authorId === userId && note.shiftId !== null);
  return lastClockInAt ?? lastOwnNote?.note.createdAt ?? null;
}
