import { mediaIdOf } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { findMediaOfAnyTeam, type Media } from '../db/media';
import { notFound } from '../lib/errors';
import { sizedJpeg, type ImagePlace } from '../pages/images';
import { mediaPath } from './mediaFiles';

type PageFileUrl = string | null | undefined;

/** Asks for no session, so `url` must come from a published page and never from the request. */
export async function getPageFile({ pool }: AppContext, url: PageFileUrl): Promise<Media> {
  const media = url && (await findMediaOfAnyTeam(pool, mediaIdOf(url)));
  if (!media) throw notFound('file');
  return media;
}

export async function getPageImage(context: AppContext, url: PageFileUrl, place: ImagePlace) {
  return sizedJpeg(mediaPath(context.config, await getPageFile(context, url)), place);
}
