// The media folder holds one folder a team, and in it each file under its id.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, constants, mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaKey } from '../db/media';
import { messageOf } from '../lib/errors';

type Folder = { mediaDir: string };

const THUMBNAIL_ENDING = '-thumbnail';

const incomingFolder = ({ mediaDir }: Folder) => path.join(mediaDir, 'incoming');
const teamFolder = ({ mediaDir }: Folder, teamId: string) => path.join(mediaDir, teamId);

export const mediaPath = (folder: Folder, media: MediaKey) =>
  path.join(teamFolder(folder, media.team_id), media.id);

export const thumbnailPath = (folder: Folder, media: MediaKey) =>
  mediaPath(folder, media) + THUMBNAIL_ENDING;

export async function prepareMediaFolder(folder: Folder): Promise<void> {
  try {
    await mkdir(incomingFolder(folder), { recursive: true });
    await access(incomingFolder(folder), constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot write to MEDIA_DIR: ${messageOf(cause)}`, { cause });
  }
}

/** Once this resolves, the file survives a power cut. Until then, it is not there at all. */
export async function writeMediaFile(folder: Folder, file: string, bytes: Buffer): Promise<void> {
  const unfinished = path.join(incomingFolder(folder), `${Date.now()}-${randomUUID()}`);
  try {
    await writeFile(unfinished, bytes, { flush: true });
    const isNewFolder = await mkdir(path.dirname(file), { recursive: true });
    if (isNewFolder) await flushFolder(folder.mediaDir);
    await rename(unfinished, file);
    await flushFolder(path.dirname(file));
  } catch (error) {
    await rm(unfinished, { force: true });
    throw error;
  }
}

async function flushFolder(folderPath: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folderPath);
  await handle.sync().finally(() => handle.close());
}

export async function removeMediaFiles(folder: Folder, removed: MediaKey[]): Promise<void> {
  for (const media of removed) {
    await rm(mediaPath(folder, media), { force: true });
    await rm(thumbnailPath(folder, media), { force: true });
  }
}

export async function removeTeamFilesExcept(folder: Folder, teamId: string, keptIds: string[]) {
  const teamPath = teamFolder(folder, teamId);
  if (!existsSync(teamPath)) return;
  const kept = new Set(keptIds.flatMap((id) => [id, id + THUMBNAIL_ENDING]));
  for (const name of await readdir(teamPath)) {
    if (!kept.has(name)) await rm(path.join(teamPath, name), { force: true });
  }
}

export const removeTeamFolder = (folder: Folder, teamId: string) =>
  rm(teamFolder(folder, teamId), { recursive: true, force: true });

/** Clears what a killed process left half written. Each name starts with the time it was begun. */
export async function removeUnfinishedFiles(folder: Folder, begunBefore: Date): Promise<void> {
  for (const name of await readdir(incomingFolder(folder))) {
    if (parseInt(name, 10) < begunBefore.getTime()) {
      await rm(path.join(incomingFolder(folder), name), { force: true });
    }
  }
}
