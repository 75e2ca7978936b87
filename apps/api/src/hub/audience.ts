import { COLLECTIONS } from '@cardhaul/domain';
import type { AppContext } from '../context';
import type { Announcement, ChangeName } from '../db/announcements';
import { listTeamTokenHashes } from '../db/sessions';
import type { Connection } from './signalR';

const EVERYTHING: ChangeName[] = [...COLLECTIONS, 'team', 'booth', 'plan'];

// A phone that changes networks leaves dead sockets behind, so the newest are the ones to keep.
const SOCKETS_PER_SESSION = 5;

type Phone = Connection & { teamId: string; tokenHash: Buffer };

/** The phones that are connected to this process, by team. */
export function createAudience({ pool, logger }: AppContext) {
  const phonesByTeam = new Map<string, Set<Phone>>();
  const phonesOf = (teamId: string) => [...(phonesByTeam.get(teamId) ?? [])];

  function add(phone: Phone): void {
    phonesByTeam.set(phone.teamId, new Set([...phonesOf(phone.teamId), phone]));
    const ofSession = phonesOf(phone.teamId).filter(({ tokenHash }) =>
      tokenHash.equals(phone.tokenHash),
    );
    ofSession.slice(0, -SOCKETS_PER_SESSION).forEach(drop);
    // Its user may have been removed during the handshake.
    void dropOutsiders(phone.teamId);
  }

  function remove(phone: Phone): void {
    const phones = phonesByTeam.get(phone.teamId);
    phones?.delete(phone);
    if (phones?.size === 0) phonesByTeam.delete(phone.teamId);
  }

  function drop(phone: Phone): void {
    remove(phone);
    phone.close();
  }

  /** Closes the sockets of those who have signed out or are no longer in the team. */
  async function dropOutsiders(teamId: string): Promise<void> {
    const phones = phonesOf(teamId);
    if (phones.length === 0) return;
    try {
      const welcome = await listTeamTokenHashes({ db: pool, teamId });
      for (const phone of phones) {
        if (!welcome.some((tokenHash) => tokenHash.equals(phone.tokenHash))) drop(phone);
      }
    } catch (err) {
      logger.warn({ err }, "Could not check a team's sockets");
    }
  }

  function tell(announcement: Announcement): void {
    if (announcement.kind === 'changed') {
      // A removed member hears this too. Their phone then pulls, and learns of its removal.
      for (const phone of phonesOf(announcement.teamId)) {
        phone.invoke('changed', announcement.names);
      }
    }
    if (announcement.kind === 'signed-out' || announcement.names.includes('members')) {
      void dropOutsiders(announcement.teamId);
    }
  }

  function tellAllToCatchUp(): void {
    for (const teamId of phonesByTeam.keys()) tell({ kind: 'changed', teamId, names: EVERYTHING });
  }

  return { add, remove, tell, tellAllToCatchUp };
}
