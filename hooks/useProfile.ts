import type { SyncedRecord } from '@/lib/sync/records';

import { useRecord } from './useRecords';
import { useUserServices } from './useServices';

/** The signed-in user's own details. Undefined until the first pull. */
export function useProfile(): SyncedRecord<'profiles'> | undefined {
  return useRecord('profiles', useUserServices().user.id);
}
