import type { SignIn } from '@cardhaul/domain';
import { z } from 'zod';
import { createApi } from '../lib/api';
import type { Session } from './session';
import { forgetFormerTeams } from './storedSession';

const signInShape = z.object({ token: z.string(), user: z.object({}) });

/** The ways in and out of an account and a team. All but signing out need a connection. */
export function createAccountActions(session: Session) {
  const anonymous = createApi(session.services);
  let verified: { attempt: string; token: string } | undefined;

  // When only the answer was lost the team is there all the same, and a second try would be refused.
  async function enterTeam(path: string, body: unknown) {
    const { api, workspace } = session.state;
    try {
      await api.post(path, body);
    } catch (error) {
      await Promise.allSettled([session.refreshAccount()]);
      if (!workspace && session.state.workspace) return;
      throw error;
    }
    await session.refreshAccount();
  }

  return {
    requestCode: (email: string) => anonymous.post<void>('/auth/code', { email }),

    // A code works once, so its token is remembered in case the account then fails to load.
    verifyCode: async (email: string, code: string) => {
      const attempt = `${email} ${code}`;
      if (verified?.attempt !== attempt) {
        const options = { json: { email, code }, shape: signInShape };
        const { token } = await anonymous.request<SignIn>('POST', '/auth/verify', options);
        verified = { attempt, token };
      }
      await session.signIn(verified.token);
      verified = undefined;
    },

    createTeam: (name: string) => enterTeam('/teams', { name }),
    joinTeam: (code: string) => enterTeam('/teams/join', { invite_code: code }),
    refreshAccount: session.refreshAccount,

    /** Offline, the server's side of the session is left to expire. */
    signOut: () => {
      void Promise.allSettled([session.state.api.delete('/auth/session')]);
      return session.signOut();
    },

    deleteAccount: async () => {
      const { account, api } = session.state;
      await api.delete('/me');
      await session.signOut();
      if (account) await forgetFormerTeams(session.services, account.user.id);
    },
  };
}

export type AccountActions = ReturnType<typeof createAccountActions>;
