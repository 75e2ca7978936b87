import type { BoothPage } from '@cardhaul/domain';
import { sha256 } from '../lib/hash';
import type { Database, TeamScope } from './pool';

export type BoothRow = Omit<BoothPage, 'link'>;

export async function findBooth({ db, teamId }: TeamScope): Promise<BoothRow | undefined> {
  const { rows } = await db.query<BoothRow>('SELECT * FROM booths WHERE team_id = $1', [teamId]);
  return rows[0];
}

/** By the slug that it has now, or any that it had before. */
export async function findPublishedBooth(
  db: Database,
  slug: string,
): Promise<BoothRow | undefined> {
  const { rows } = await db.query<BoothRow>(
    'SELECT booths.* FROM booths JOIN slugs ON page_id = id WHERE slug_hash = $1 AND published',
    [sha256(slug)],
  );
  return rows[0];
}

export async function saveBooth(db: Database, booth: BoothRow): Promise<void> {
  await db.query(
    `INSERT INTO booths
       (id, team_id, slug, company_name, description, logo_url, sections, brochures, published, version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE
     SET slug = $3, company_name = $4, description = $5, logo_url = $6, sections = $7,
         brochures = $8, published = $9, version = $10`,
    [
      booth.id,
      booth.team_id,
      booth.slug,
      booth.company_name,
      booth.description,
      booth.logo_url,
      JSON.stringify(booth.sections),
      JSON.stringify(booth.brochures),
      booth.published,
      booth.version,
    ],
  );
}
