import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';

import { useRecord } from './useRecords';
import { useUserServices } from './useServices';

/** The signed-in user's own details. Undefined until the first pull. */
export function useProfile(): Schemas['Profile'] | undefined {
  return useRecord('profiles', useUserServices().user.id);
}

export function useAuthSessions(): UseQueryResult<Schemas['AuthSessionList']> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: ['authSessions'],
    queryFn: () => apiClient.request('get', '/profile/auth-sessions', {}),
  });
}

/** Each needs a connection, and rejects with an `ApiError`. */
interface ProfileActions {
  saveContactDetails(changes: Schemas['OwnContactDetails']): Promise<void>;
  changePassword(passwords: Schemas['PasswordChange']): Promise<void>;
  revokeAuthSession(id: string): Promise<void>;
  requestDeletion(): Promise<Schemas['Profile']>;
}

export function useProfileActions(): ProfileActions {
  const { apiClient, syncEngine } = useUserServices();
  return {
    async saveContactDetails(body) {
      await apiClient.request('patch', '/profile', { body });
      await syncEngine.sync();
    },
    changePassword: (body) => apiClient.request('post', '/profile/password', { body }),
    revokeAuthSession: (id) =>
      apiClient.request('delete', '/profile/auth-sessions/{auth_session_id}', {
        path: { auth_session_id: id },
      }),
    async requestDeletion() {
      const profile = await apiClient.request('post', '/profile/deletion-request', {});
      void syncEngine.sync();
      return profile;
    },
  };
}
