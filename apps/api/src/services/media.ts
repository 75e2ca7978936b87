import { randomUUID } from 'node:crypto';
import { LIMITS, mediaUrl, type StoredMedia } from '@cardhaul/domain';
import { fileTypeFromBuffer } from 'file-type';
import type { Config } from '../config';
import type { AppContext } from '../context';
import { findMedia, insertMedia, type Media, type MediaKind } from '../db/media';
import type { TeamScope } from '../db/pool';
import { ApiError, tooLarge } from '../lib/errors';
import { IMAGE_TYPES, prepareImage, type PreparedImage } from './images';
import { mediaPath, removeMediaFiles, thumbnailPath, writeMediaFile } from './mediaFiles';
import { writeAsMember, type Caller, type MemberWrite } from './teamWrite';

type PreparedFile =
  | PreparedImage
  | { kind: 'audio' | 'pdf'; content_type: string; width: null; height: null; bytes: Buffer };

/** From the type found to the type served. Android's recordings sit in a video's container. */
const AUDIO_TYPES: Record<string, string> = {
  'audio/x-m4a': 'audio/mp4',
  'audio/mp4': 'audio/mp4',
  'video/mp4': 'audio/mp4',
  'video/3gpp': 'audio/mp4',
  'video/webm': 'audio/webm',
  'audio/mpeg': 'audio/mpeg',
  'audio/wav': 'audio/wav',
};

const KIND_NAMES = { image: 'an image', audio: 'a recording', pdf: 'a PDF' };

/** Judges the file by its content alone: its name and declared type are the sender's to make up. */
async function prepareFile(bytes: Buffer): Promise<PreparedFile> {
  const type = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  if (IMAGE_TYPES.includes(type)) return prepareImage(bytes);

  const asSent = { bytes, width: null, height: null };
  if (type === 'application/pdf') return { ...asSent, kind: 'pdf', content_type: type };

  const audioType = AUDIO_TYPES[type];
  if (!audioType) {
    const message = 'Only JPEG, PNG and WebP images, voice recordings and PDFs can be uploaded.';
    throw new ApiError('UNSUPPORTED_TYPE', message);
  }
  if (bytes.length > LIMITS.audioBytes) throw tooLarge('A recording', LIMITS.audioBytes);
  return { ...asSent, kind: 'audio', content_type: audioType };
}

/** The row commits only once its files are on disk. */
export async function storeFile(
  config: Config,
  { db, teamId, userId, now }: MemberWrite,
  id: string,
  file: PreparedFile,
): Promise<void> {
  const media: Media = {
    ...file,
    id,
    team_id: teamId,
    uploader_id: userId,
    size_bytes: file.bytes.length,
    created_at: now.toISOString(),
  };
  if (!(await insertMedia(db, media))) throw new ApiError('CONFLICT', 'That id is already in use.');
  try {
    await writeMediaFile(config, mediaPath(config, media), file.bytes);
    if (file.kind === 'image') {
      await writeMediaFile(config, thumbnailPath(config, media), file.thumbnail);
    }
  } catch (error) {
    await removeMediaFiles(config, [media]);
    throw error;
  }
}

/** Sent again under the same id, the file that came first stays. */
export async function saveUpload(
  context: AppContext,
  caller: Caller,
  bytes: Buffer,
  id: string = randomUUID(),
): Promise<StoredMedia & { isNew: boolean }> {
  const file = await prepareFile(bytes);
  return writeAsMember(context, caller, async (write) => {
    const isNew = !(await findMedia(write, id));
    if (isNew) await storeFile(context.config, write, id, file);
    return { id, url: mediaUrl(id), isNew };
  });
}

const isOfKind = <Kind extends MediaKind>(
  media: Media,
  kind: Kind,
): media is Media & { kind: Kind } => media.kind === kind;

/** The file that a record wants to attach. Another team's file is as missing as one never sent. */
export async function requireMedia<Kind extends MediaKind>(
  scope: TeamScope,
  id: string,
  kind: Kind,
): Promise<Media & { kind: Kind }> {
  const media = await findMedia(scope, id);
  if (!media) throw new ApiError('MEDIA_MISSING', 'That file has not been uploaded yet.');
  if (!isOfKind(media, kind)) {
    throw new ApiError('UNSUPPORTED_TYPE', `That file is not ${KIND_NAMES[kind]}.`);
  }
  return media;
}
