import { randomUUID } from 'node:crypto';
import { mediaIdOf, type BoothEdit, type BoothPage, type Brochure } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { findBooth, findPublishedBooth, saveBooth, type BoothRow } from '../db/booths';
import { getTeam } from '../db/teams';
import { notFound, staleVersion } from '../lib/errors';
import { requireMedia } from './media';
import { claimSlug, defaultSlug } from './slugs';
import { writeAsMember, type Caller, type TeamWrite } from './teamWrite';

const withLink = ({ config }: AppContext, booth: BoothRow): BoothPage => ({
  ...booth,
  link: `${config.publicUrl}/b/${booth.slug}`,
});

async function findOrDraftBooth(write: TeamWrite): Promise<BoothRow> {
  const existing = await findBooth(write);
  if (existing) return existing;

  const { name } = await getTeam(write);
  const draft: BoothRow = {
    id: randomUUID(),
    team_id: write.teamId,
    slug: defaultSlug(name),
    company_name: name,
    description: '',
    logo_url: null,
    sections: [],
    brochures: [],
    published: false,
    version: 1,
  };
  await claimSlug(write.db, draft);
  await saveBooth(write.db, draft);
  return draft;
}

export async function getBooth(context: AppContext, caller: Caller): Promise<BoothPage> {
  const booth = await findBooth({ db: context.pool, teamId: caller.teamId });
  return withLink(context, booth ?? (await writeAsMember(context, caller, findOrDraftBooth)));
}

async function checkImages(write: TeamWrite, booth: BoothRow): Promise<void> {
  const urls = [booth.logo_url, ...booth.sections.map((section) => section.image_url)];
  for (const url of urls) {
    if (url) await requireMedia(write, mediaIdOf(url), 'image');
  }
}

async function withStoredSize(write: TeamWrite, brochure: Brochure): Promise<Brochure> {
  const { size_bytes } = await requireMedia(write, mediaIdOf(brochure.pdf_url), 'pdf');
  return { ...brochure, size_bytes };
}

export function editBooth(
  context: AppContext,
  caller: Caller,
  edit: BoothEdit,
): Promise<BoothPage> {
  return writeAsMember(context, caller, async (write) => {
    const current = await findOrDraftBooth(write);
    if (write.isRepeat) return withLink(context, current);
    if (edit.version !== current.version) throw staleVersion(withLink(context, current));

    const booth = { ...current, ...edit, version: current.version + 1 };
    await checkImages(write, booth);
    booth.brochures = await Promise.all(booth.brochures.map((each) => withStoredSize(write, each)));
    if (booth.slug !== current.slug) await claimSlug(write.db, booth);
    await saveBooth(write.db, booth);
    write.changed('booth');
    return withLink(context, booth);
  });
}

export async function getPublishedBooth(context: AppContext, slug: string): Promise<BoothPage> {
  const booth = await findPublishedBooth(context.pool, slug.toLowerCase());
  if (!booth) throw notFound('booth');
  return withLink(context, booth);
}
