import { z } from 'zod';

const MEDIA_PATH = '/media/';

/** The answer of `POST /media`. The address is relative, so it outlives a move of the server. */
export type StoredMedia = { id: string; url: string };

export const mediaUrl = (id: string) => MEDIA_PATH + id;
export const mediaIdOf = (url: string) => url.slice(MEDIA_PATH.length);
export const thumbnailUrl = (url: string) => `${url}/thumbnail`;

export const mediaUrlSchema = z
  .string('Upload the file first.')
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Upload the file first.');
