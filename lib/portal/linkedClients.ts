import type { Schemas } from '@/lib/api/types';
import { getClientFirstName, getClientName } from '@/lib/people/names';
import type { RecordsById } from '@/lib/sync/records';

export type Permission = Schemas['ClientLink']['permissions'][number];

export type LinkedClient = Schemas['ClientProfile'] & {
  name: string;
  firstName: string;
  permissions: readonly Permission[];
};

/** Lists the clients whom the user acts for, by name. */
export function listLinkedClients(
  links: readonly Schemas['ClientLink'][],
  profiles: RecordsById<'clientProfiles'>,
): LinkedClient[] {
  return links
    .flatMap(({ clientId, permissions }) => {
      const profile = profiles[clientId];
      if (!profile) return [];
      const names = { name: getClientName(profile), firstName: getClientFirstName(profile) };
      return [{ ...profile, ...names, permissions }];
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function hasPermission(client: LinkedClient | undefined, permission: Permission): boolean {
  return client?.permissions.includes(permission) ?? false;
}

/** Lists the parts of the My plan tab that the user may see. */
export function listPlanSections(client: LinkedClient | undefined): ('funding' | 'documents')[] {
  const sections = ['funding', 'documents'] as const;
  return sections.filter((section) => hasPermission(client, `view_${section}`));
}
