import type { Services } from '../device/services';

/** The part of the phone that syncing needs. None of it draws, so it also runs in the background. */
export type SyncServices = Pick<
  Services,
  | 'apiUrl'
  | 'fetch'
  | 'now'
  | 'createId'
  | 'region'
  | 'appState'
  | 'files'
  | 'imageCache'
  | 'network'
  | 'secrets'
  | 'storage'
> & { photos: Pick<Services['photos'], 'resize'> };

/** Whose work this is. Nothing stored for one pair is shown or sent for another. */
export type Owner = { userId: string; teamId: string };
