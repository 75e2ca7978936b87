import type { DigitalCard } from '@cardhaul/domain';
import { sha256 } from '../lib/hash';
import type { Database } from './pool';

export type CardRow = Omit<DigitalCard, 'link'>;

export async function findCard(db: Database, userId: string): Promise<CardRow | undefined> {
  const { rows } = await db.query<CardRow>('SELECT * FROM cards WHERE user_id = $1', [userId]);
  return rows[0];
}

/** By the slug that it has now, or any that it had before. */
export async function findPublishedCard(db: Database, slug: string): Promise<CardRow | undefined> {
  const { rows } = await db.query<CardRow>(
    'SELECT cards.* FROM cards JOIN slugs ON page_id = id WHERE slug_hash = $1 AND published',
    [sha256(slug)],
  );
  return rows[0];
}

export async function saveCard(db: Database, card: CardRow): Promise<void> {
  await db.query(
    `INSERT INTO cards
       (id, user_id, slug, name, title, company, phone, email, website, photo_url, published, version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE
     SET slug = $3, name = $4, title = $5, company = $6, phone = $7, email = $8, website = $9,
         photo_url = $10, published = $11, version = $12`,
    [
      card.id,
      card.user_id,
      card.slug,
      card.name,
      card.title,
      card.company,
      card.phone,
      card.email,
      card.website,
      card.photo_url,
      card.published,
      card.version,
    ],
  );
}

/**
 * For people whose membership ends. Their cards name a company that they no longer speak for, and
 * without a team they could not take them down. The photos were among that team's files.
 */
export async function withdrawCards(db: Database, userIds: string[]): Promise<void> {
  await db.query(
    `UPDATE cards SET published = false, photo_url = NULL, version = version + 1
     WHERE user_id = ANY($1)`,
    [userIds],
  );
}

export async function deleteCard(db: Database, userId: string): Promise<void> {
  await db.query('DELETE FROM cards WHERE user_id = $1', [userId]);
}
