import type { Account } from '@cardhaul/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { createApi, type Api } from '../lib/api';
import { hasCode, type ApiError } from '../lib/apiError';
import { takeTurns } from '../lib/turns';
import { createListeners } from './listeners';
import {
  forgetFormerTeams,
  forgetSession,
  ownerOf,
  readAccount,
  storeAccount,
  storeToken,
  TOKEN_KEY,
} from './storedSession';
import type { SyncServices } from './syncServices';
import { openWorkspace, type Workspace } from './workspace';

type SessionStatus = 'loading' | 'signedOut' | 'noTeam' | 'removed' | 'inTeam';

export type SessionState = {
  status: SessionStatus;
  account: Account | null;
  api: Api;
  workspace: Workspace | null;
};

const accountShape = z.object({ user: z.object({ id: z.guid() }), team: z.object({}).nullable() });

/** Who is signed in, and their workspace while they are in a team. Changes of either take turns. */
export class Session {
  state: SessionState;
  private readonly listeners = createListeners();
  readonly subscribe = this.listeners.subscribe;
  private readonly inTurn = takeTurns();
  private token?: string;
  private holders = 0;
  private accountCalls = { made: 0, adopted: 0 };

  constructor(readonly services: SyncServices) {
    this.state = { status: 'loading', account: null, api: createApi(services), workspace: null };
  }

  /** The screens and the background task each hold the session while they run. The first loads it. */
  hold(): Promise<void> {
    const isFirst = ++this.holders === 1;
    return this.inTurn(() => (isFirst ? this.load() : undefined));
  }

  release(): Promise<void> {
    const isLast = --this.holders === 0;
    return this.inTurn(() => (isLast ? this.leave('loading') : undefined));
  }

  async signIn(token: string): Promise<void> {
    await this.inTurn(async () => {
      await storeToken(this.services, token);
      this.setToken(token);
    });
    await this.refreshAccount();
  }

  /** Ends the session on this phone, unless another has begun meanwhile. */
  signOut(token = this.token): Promise<void> {
    return this.inTurn(async () => {
      if (token !== this.token) return;
      await this.leave('signedOut');
      await forgetSession(this.services);
    });
  }

  readonly refreshAccount = async (): Promise<void> => {
    const { token, accountCalls } = this;
    if (!token) return;
    const call = ++accountCalls.made;
    const account = await this.fetchAccount();
    await this.inTurn(async () => {
      // A slow answer must not undo a later one: "no team" would wipe the team just joined.
      if (token !== this.token || call < accountCalls.adopted) return;
      accountCalls.adopted = call;
      await this.adopt(token, account);
    });
  };

  private fetchAccount() {
    return this.state.api.request<Account>('GET', '/me', { shape: accountShape });
  }

  private async load() {
    try {
      const token = await this.services.secrets.get(TOKEN_KEY);
      if (token) {
        this.setToken(token);
        const stored = await readAccount(this.services);
        if (stored) return await this.enter(token, stored);
        return await this.adopt(token, await this.fetchAccount());
      }
      await forgetSession(this.services);
    } catch {
      // Signing in again is the way out of whatever went wrong, and it loses nothing.
    }
    await this.leave('signedOut');
  }

  private async adopt(token: string, fetched: Account) {
    const account = replaceEqualDeep(this.state.account, fetched);
    if (account === this.state.account) return;
    await storeAccount(this.services, account);
    await this.enter(token, account);
  }

  /** Opens the workspace of the account's team, after closing and wiping that of any other. */
  private async enter(token: string, account: Account) {
    const owner = ownerOf(account);
    if (owner && owner.teamId === this.state.workspace?.owner.teamId) return this.set({ account });

    const teamless = account.membership ? 'removed' : 'noTeam';
    if (this.state.workspace) await this.closeWorkspace({ status: owner ? 'loading' : teamless });
    await forgetFormerTeams(this.services, account.user.id, owner?.teamId);
    if (!owner) return this.set({ status: teamless, account });

    const onError = (error: ApiError) => this.react(token, error);
    const link = { token, onError, refreshAccount: this.refreshAccount };
    const workspace = await openWorkspace(this.services, owner, link);
    this.set({ status: 'inTeam', account, workspace });
    workspace.start();
  }

  /** Any refusal may mean that the role or the membership has changed. */
  private react(token: string, error: ApiError | null) {
    if (hasCode(error, 'UNAUTHENTICATED')) void Promise.allSettled([this.signOut(token)]);
    if (hasCode(error, 'REMOVED', 'READ_ONLY', 'FORBIDDEN')) {
      void Promise.allSettled([this.refreshAccount()]);
    }
  }

  private setToken(token: string) {
    this.token = token;
    const onOutcome = (error: ApiError | null) => this.react(token, error);
    this.set({ api: createApi(this.services, { token, onOutcome }) });
  }

  private leave(status: SessionStatus) {
    this.token = undefined;
    return this.closeWorkspace({ status, account: null, api: createApi(this.services) });
  }

  private async closeWorkspace(changes: Partial<SessionState>) {
    const { workspace } = this.state;
    this.set({ ...changes, workspace: null });
    await workspace?.close();
  }

  private set(changes: Partial<SessionState>) {
    this.state = { ...this.state, ...changes };
    this.listeners.notify();
  }
}

const sessions = new WeakMap<SyncServices, Session>();

/** The one session of a phone, so that there are never two engines on one outbox. */
export function sessionOf(services: SyncServices): Session {
  const session = sessions.get(services) ?? new Session(services);
  sessions.set(services, session);
  return session;
}
