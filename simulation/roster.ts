import { randomUUID } from 'node:crypto';

import { publishVersion } from '@/__tests__/support/formTemplates';
import { createTestOrganisation, type TestOrganisation } from '@/dev/testing/testOrganisation';

const SHIFT_COUNT = 4;
const TEMPLATE_EXTERNAL_ID = 'home-safety-check';

export interface SimulatedRoster {
  workerId: string;
  credentials: { orgCode: string; username: string; password: string };
  shifts: { id: string; clientId: string }[];
  conversationId: string;
  template: { templateId: string; templateVersion: number };
}

/** Creates an organisation whose form has the fields that the simulation answers. */
export async function createSimulatedOrganisation(apiUrl?: string): Promise<TestOrganisation> {
  const organisation = await createTestOrganisation(apiUrl);
  await publishVersion(organisation, TEMPLATE_EXTERNAL_ID, [
    { id: 'text', type: 'text', label: 'Text', required: true },
    { id: 'photos', type: 'photo', label: 'Photos', required: false },
  ]);
  return organisation;
}

/** Adds a worker with their own clients, shifts and conversation, so runs can share a server. */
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
  const conversationId = randomUUID();
  const [firstUserId, secondUserId] = [workerId, organisation.userIds['dana.wright']].sort();
  await organisation.executeSql(
    `INSERT INTO conversations (org_id, id, kind, first_user_id, second_user_id)
     VALUES (:orgId, :conversationId, 'direct', :firstUserId, :secondUserId)`,
    { orgId: organisation.id, conversationId, firstUserId, secondUserId },
  );
  const [template] = await organisation.executeSql<SimulatedRoster['template']>(
    `SELECT id AS "templateId", version AS "templateVersion"
     FROM form_templates WHERE external_id = :externalId`,
    { externalId: TEMPLATE_EXTERNAL_ID },
  );
  const credentials = { ...organisation.getCredentials('priya.nair'), username: workerId };
  return { workerId, credentials, shifts, conversationId, template: template! };
}
