import type { World } from './world';

const TABLE_NAMES = [
  'clock_events',
  'task_outcomes',
  'shift_confirmations',
  'time_correction_requests',
  'notes',
  'form_responses',
  'form_addenda',
  'messages',
];

export type Fields = Record<string, unknown>;

/** Returns the row of every record and photo that the worker stored, with camelCase names. */
export async function readServerRecords({
  organisation,
  roster,
}: World): Promise<Map<string, Fields>> {
  const selects = [
    ...TABLE_NAMES.map(
      (name) => `SELECT to_jsonb(t) AS fields FROM ${name} t WHERE author_id = :id`,
    ),
    'SELECT to_jsonb(t) FROM media_items t WHERE uploader_id = :id',
  ];
  const rows = await organisation.executeSql<{ fields: Fields; incident: Fields | null }>(
    `SELECT fields, to_jsonb(detail) AS incident FROM (${selects.join(' UNION ALL ')}) AS record
     LEFT JOIN incident_details detail ON detail.note_id = CAST(fields ->> 'id' AS uuid)`,
    { id: roster.workerId },
  );
  return new Map(
    rows.map(({ fields, incident }) => [
      String(fields.id),
      { ...convertNames(fields), incident: incident && convertNames(incident) },
    ]),
  );
}

function convertNames(row: Fields): Fields {
  const convertName = (name: string): string =>
    name.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [convertName(name), value]));
}
