import { randomBytes } from 'node:crypto';
import { LIMITS, foldText } from '@cardhaul/domain';
import type { Database } from '../db/pool';
import { countSlugs, insertSlug } from '../db/slugs';
import { ApiError } from '../lib/errors';

// A slug is never given out again, so no page may use them up.
const SLUGS_PER_PAGE = 25;

/** "Jörg Müller" gets "jorg-muller-5f0c91ab": the suffix keeps strangers from guessing the page. */
export function defaultSlug(name: string): string {
  const suffix = randomBytes(4).toString('hex');
  const room = LIMITS.slug.max - suffix.length - 1;
  const words =
    foldText(name)
      .slice(0, room)
      .match(/[a-z0-9]+/g) ?? [];
  return [...words, suffix].join('-');
}

/** Gives the slug to the page for good. Call it inside the transaction that saves the page. */
export async function claimSlug(db: Database, page: { id: string; slug: string }): Promise<void> {
  if (!(await insertSlug(db, page.slug, page.id))) {
    throw new ApiError('CONFLICT', 'That link name is taken. Try another.');
  }
  if ((await countSlugs(db, page.id)) > SLUGS_PER_PAGE) {
    throw new ApiError(
      'CONFLICT',
      `A page can have up to ${SLUGS_PER_PAGE} link names in its life. Use one that it has had.`,
    );
  }
}
