import type { SharedInvite, User } from '@worktime/domain';
import { type Remote, useRemoteList } from '../workspace/remote.tsx';

export function useTeam(): Remote<{ users: User[]; invites: SharedInvite[] }> {
  const users = useRemoteList<User>('/users');
  const invites = useRemoteList<SharedInvite>('/invites');
  return {
    data: users.data && invites.data && { users: users.data, invites: invites.data },
    fetchedAt: users.fetchedAt,
    error: users.error ?? invites.error,
    reload: () => Promise.all([users.reload(), invites.reload()]),
  };
}
