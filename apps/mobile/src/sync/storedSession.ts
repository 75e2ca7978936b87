import type { Account } from '@cardhaul/domain';
import type { Owner, SyncServices } from './syncServices';
import { FORMAT, wipeRecords, wipeTeams } from './teamStorage';

export const TOKEN_KEY = 'session-token';
const ACCOUNT_KEY = `${FORMAT}/account`;

export function ownerOf({ user, team, membership }: Account): Owner | undefined {
  return team && membership?.status === 'active' ? { userId: user.id, teamId: team.id } : undefined;
}

export async function readAccount({ storage }: SyncServices): Promise<Account | null> {
  return JSON.parse((await storage.getItem(ACCOUNT_KEY)) ?? 'null') as Account | null;
}

export const storeAccount = ({ storage }: SyncServices, account: Account) =>
  storage.setItem(ACCOUNT_KEY, JSON.stringify(account));

/** The last person's account goes first, so that no kill can pair it with this token. */
export async function storeToken({ secrets, storage }: SyncServices, token: string) {
  await storage.removeItem(ACCOUNT_KEY);
  await secrets.set(TOKEN_KEY, token);
}

/** Unsent work stays, for when the same person signs in again. Safe to repeat after a kill. */
export async function forgetSession(services: SyncServices): Promise<void> {
  await services.secrets.remove(TOKEN_KEY);
  const account = await readAccount(services);
  if (!account) return;
  const owner = ownerOf(account);
  if (owner) await wipeRecords(services, owner);
  await services.imageCache.clear();
  await services.storage.removeItem(ACCOUNT_KEY);
}

/** Removes the records, photos and unsent work of every team that the user is no longer in. */
export async function forgetFormerTeams(
  services: SyncServices,
  userId: string,
  currentTeamId?: string,
) {
  if (await wipeTeams(services, userId, currentTeamId)) await services.imageCache.clear();
}
