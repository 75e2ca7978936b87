import type { Member, MemberEdit } from '@cardhaul/domain';
import { useApi } from '../useApi';
import { useWorkspace } from '../useWorkspace';

/** Changes to the team and its members. They need a connection, and resolve once the phone shows them. */
export function useTeamChanges() {
  const api = useApi();
  const { refresh } = useWorkspace();
  return {
    renameSelf: (display_name: string) => api.patch('/me', { display_name }).then(refresh),
    renameTeam: (name: string) => api.patch('/team', { name }).then(refresh),
    renewInviteCode: () => api.post('/team/invite-code').then(refresh),
    editMember: ({ id, version }: Member, changes: Pick<MemberEdit, 'role' | 'status'>) =>
      api.patch(`/members/${id}`, { version, ...changes }).then(refresh),
    removeMember: ({ id }: Member) => api.delete(`/members/${id}`).then(refresh),
    transferTeam: (user_id: string) => api.post('/team/transfer', { user_id }).then(refresh),
    leaveTeam: () => api.post('/team/leave').then(refresh),
    deleteTeam: (name: string) => api.delete('/team', { name }).then(refresh),
  };
}
