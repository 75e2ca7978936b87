import { sha256 } from '../lib/hash';
import { onlyRow, type Database } from './pool';

/** False when another page has, or once had, that slug. */
export async function insertSlug(db: Database, slug: string, pageId: string): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO slugs (slug_hash, page_id) VALUES ($1, $2)
     ON CONFLICT (slug_hash) DO UPDATE SET page_id = $2 WHERE slugs.page_id = $2`,
    [sha256(slug), pageId],
  );
  return rowCount === 1;
}

export async function countSlugs(db: Database, pageId: string): Promise<number> {
  const result = await db.query<{ count: number }>(
    'SELECT count(*) FROM slugs WHERE page_id = $1',
    [pageId],
  );
  return onlyRow(result).count;
}
