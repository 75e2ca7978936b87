import { randomUUID } from 'node:crypto';
import { mediaIdOf, type CardEdit, type DigitalCard } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { deleteCard, findCard, findPublishedCard, saveCard, type CardRow } from '../db/cards';
import type { MediaKey } from '../db/media';
import type { Database } from '../db/pool';
import { getTeam } from '../db/teams';
import { deleteUnattachedUploadsOf } from '../db/unattachedMedia';
import { getUser } from '../db/users';
import { notFound, staleVersion } from '../lib/errors';
import { requireMedia } from './media';
import { claimSlug, defaultSlug } from './slugs';
import { writeAsMember, type Caller, type MemberWrite } from './teamWrite';

const withLink = ({ config }: AppContext, card: CardRow): DigitalCard => ({
  ...card,
  link: `${config.publicUrl}/c/${card.slug}`,
});

async function findOrDraftCard({ db, teamId, userId }: MemberWrite): Promise<CardRow> {
  const existing = await findCard(db, userId);
  if (existing) return existing;

  const [user, team] = await Promise.all([getUser(db, userId), getTeam({ db, teamId })]);
  const name = user.display_name || user.email.replace(/@.*/, '');
  const draft: CardRow = {
    id: randomUUID(),
    user_id: userId,
    slug: defaultSlug(name),
    name,
    title: null,
    company: team.name,
    phone: null,
    email: user.email,
    website: null,
    photo_url: null,
    published: false,
    version: 1,
  };
  await claimSlug(db, draft);
  await saveCard(db, draft);
  return draft;
}

export async function getCard(context: AppContext, caller: Caller): Promise<DigitalCard> {
  const card = await findCard(context.pool, caller.userId);
  return withLink(context, card ?? (await writeAsMember(context, caller, findOrDraftCard)));
}

export function editCard(
  context: AppContext,
  caller: Caller,
  edit: CardEdit,
): Promise<DigitalCard> {
  return writeAsMember(context, caller, async (write) => {
    const current = await findOrDraftCard(write);
    if (write.isRepeat) return withLink(context, current);
    if (edit.version !== current.version) throw staleVersion(withLink(context, current));

    const card = { ...current, ...edit, version: current.version + 1 };
    if (edit.photo_url) await requireMedia(write, mediaIdOf(edit.photo_url), 'image');
    if (card.slug !== current.slug) await claimSlug(write.db, card);
    await saveCard(write.db, card);
    return withLink(context, card);
  });
}

export async function getPublishedCard(context: AppContext, slug: string): Promise<DigitalCard> {
  const card = await findPublishedCard(context.pool, slug.toLowerCase());
  if (!card) throw notFound('card');
  return withLink(context, card);
}

/** Deletes the card with its photos, past ones too. Gives the files to remove after the commit. */
export async function removeDigitalCard(db: Database, userId: string): Promise<MediaKey[]> {
  await deleteCard(db, userId);
  return deleteUnattachedUploadsOf(db, userId);
}
