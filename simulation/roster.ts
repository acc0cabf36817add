import { randomUUID } from 'node:crypto';

import type { TestOrganisation } from '@/dev/testing/testOrganisation';

const SHIFT_COUNT = 4;

export interface SimulatedRoster {
  workerId: string;
  credentials: { orgCode: string; username: string; password: string };
  shifts: { id: string; clientId: string }[];
}

/** Adds a worker with clients and shifts of their own, so that runs can share an organisation. */
export async function createRoster(organisation: TestOrganisation): Promise<SimulatedRoster> {
  const workerId = randomUUID();
  await organisation.executeSql(
    `INSERT INTO users (org_id, id, username, password_hash, database_key, role, status, display_name)
     SELECT org_id, :id, :username, password_hash, database_key, role, status, display_name
     FROM users WHERE username = 'priya.nair'`,
    { id: workerId, username: workerId },
  );
  const shifts = await organisation.executeSql<{ id: string; clientId: string }>(
    `WITH new_clients AS (
       INSERT INTO clients (org_id, id, team_id, full_name, dob, address, alerts, key_needs, goals)
       SELECT org_id, gen_random_uuid(), team_id, full_name, dob, address, '{}', '{}', '{}'
       FROM clients, generate_series(1, :count) WHERE id = :template_id
       RETURNING org_id, id
     )
     INSERT INTO shifts (org_id, id, client_id, worker_id, start_at, end_at, status, tasks, form_template_ids)
     SELECT org_id, gen_random_uuid(), id, :worker_id, now(), now() + interval '2 hours', 'scheduled', '{Laundry}', '{}'
     FROM new_clients
     RETURNING id, client_id AS "clientId"`,
    { count: SHIFT_COUNT, template_id: organisation.clientIds.maggie, worker_id: workerId },
  );
  const credentials = { ...organisation.getCredentials('priya.nair'), username: workerId };
  return { workerId, credentials, shifts };
}
