import { COLLECTIONS } from '@cardhaul/domain';
import type { AppContext } from '../context';
import type { Announcement, ChangeName } from '../db/announcements';
import { listTeamTokenHashes } from '../db/sessions';
import type { Connection } from './signalR';

const EVERYTHING: ChangeName[] = [...COLLECTIONS, 'team', 'booth', 'plan'];

export type Phone = Connection & { teamId: string; tokenHash: Buffer };

/** The phones that are connected to this process, by team. */
export function createAudience({ pool, logger }: AppContext) {
  const phonesByTeam = new Map<string, Set<Phone>>();
  const phonesOf = (teamId: string) => [...(phonesByTeam.get(teamId) ?? [])];

  function add(phone: Phone): void {
    phonesByTeam.set(phone.teamId, new Set([...phonesOf(phone.teamId), phone]));
    // Its user may have been removed during the handshake.
    void dropOutsiders(phone.teamId);
  }

  function remove(phone: Phone): void {
    const phones = phonesByTeam.get(phone.teamId);
    phones?.delete(phone);
    if (phones?.size === 0) phonesByTeam.delete(phone.teamId);
  }

  /** Closes the sockets of those who have signed out or are no longer in the team. */
  async function dropOutsiders(teamId: string): Promise<void> {
    const phones = phonesOf(teamId);
    if (phones.length === 0) return;
    try {
      const welcome = await listTeamTokenHashes(pool, teamId);
      for (const phone of phones) {
        if (welcome.some((tokenHash) => tokenHash.equals(phone.tokenHash))) continue;
        remove(phone);
        phone.close();
      }
    } catch (err) {
      logger.warn({ err }, "Could not check a team's sockets");
    }
  }

  function tell(announcement: Announcement): void {
    if (announcement.kind === 'changed') {
      // A removed member hears this too. Their phone then pulls, and learns of its removal.
      for (const phone of phonesOf(announcement.teamId))
        phone.invoke('changed', announcement.names);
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
