import type { Response } from 'express';
import type { Config } from '../config';
import type { Media } from '../db/media';
import { httpStatusOf, notFound, systemCodeOf } from '../lib/errors';
import { mediaPath, thumbnailPath } from '../services/mediaFiles';

/** Answers with a stored file, or with the range of it that a player asks for. */
export async function sendMedia(
  response: Response,
  config: Config,
  media: Media,
  { thumbnail = false, headers = {} } = {},
): Promise<void> {
  const file = thumbnail ? thumbnailPath(config, media) : mediaPath(config, media);
  const options = {
    // The path is ours, and MEDIA_DIR may well lie in a hidden folder.
    dotfiles: 'allow' as const,
    headers: { 'Content-Type': media.content_type, ...headers },
  };
  const error = await new Promise<Error | undefined>((resolve) =>
    response.sendFile(file, options, resolve),
  );
  const hasHungUp = response.headersSent || systemCodeOf(error) === 'ECONNABORTED';
  if (!error || hasHungUp) return;

  const status = httpStatusOf(error);
  if (status === 404) throw notFound('file');
  if (status >= 500) throw error;
  // A range or a condition that the file does not meet.
  response.status(status).set('Cache-Control', 'no-store').end();
}
