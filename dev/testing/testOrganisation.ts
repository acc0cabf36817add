import { Agent } from 'node:http';

import axios from 'axios';

import accounts from '../accounts.json';

export type DemoUsername =
  'priya.nair' | 'sam.taylor' | 'dana.wright' | 'maggie.chen' | 'grace.chen';

type SqlValues = Record<string, unknown>;

/** A private copy of the demo organisation; dev/server/verandah_dev/demo/ defines the keys. */
export interface TestOrganisation {
  apiUrl: string;
  id: string;
  code: string;
  userIds: Record<DemoUsername, string>;
  clientIds: Record<'maggie' | 'tom' | 'luca' | 'henry', string>;
  shiftIds: Record<'finished' | 'next' | 'later' | 'teammate' | 'evening' | 'coordinator', string> &
    Record<string, string>;
  getCredentials(username: DemoUsername): { orgCode: string; username: string; password: string };
  /** Runs a statement with `:name` parameters, limited to this organisation's rows. */
  executeSql<Row = SqlValues>(sql: string, parameters?: SqlValues): Promise<Row[]>;
  /** Sets columns of a shift, and derives its status again. */
  updateShift(shiftId: string, columns: SqlValues): Promise<void>;
  listEmails(username: DemoUsername): Promise<{ subject: string; body: string }[]>;
}

export async function createTestOrganisation(
  apiUrl = process.env.TEST_API_URL ?? '',
): Promise<TestOrganisation> {
  // A pooled connection can be closed by the server just as a test reuses it.
  const http = axios.create({ baseURL: `${apiUrl}/test`, httpAgent: new Agent() });
  const { data } = await http.post('/organisations');
  const executeSql: TestOrganisation['executeSql'] = async (sql, parameters = {}) =>
    (await http.post(`/organisations/${data.id}/sql`, { sql, parameters })).data;

  return {
    ...data,
    apiUrl,
    executeSql,
    getCredentials(username) {
      const account = accounts.organisations[0]?.users.find((user) => user.username === username);
      return { orgCode: data.code, username, password: account?.password ?? '' };
    },
    async updateShift(shiftId, columns) {
      const assignments = Object.keys(columns).map((name) => `${name} = :${name}`);
      await executeSql(`UPDATE shifts SET ${assignments.join(', ')} WHERE id = :id`, {
        ...columns,
        id: shiftId,
      });
      await http.post(`/organisations/${data.id}/shifts/${shiftId}/derive`);
    },
    async listEmails(username) {
      const params = { recipient: `${username}@${data.code}.example` };
      return (await http.get('/emails', { params })).data;
    },
  };
}
