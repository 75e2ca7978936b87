import type { AddressBook } from './addressBook';
import type { Appearance } from './appearance';
import type { AppState } from './appState';
import type { Audio } from './audio';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { DatePicker } from './datePicker';
import type { Dialogs } from './dialogs';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { ImageCache } from './imageCache';
import type { Links } from './links';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Secrets } from './secrets';
import type { Sharing } from './sharing';
import type { Storage } from './storage';

/** Everything the app needs from outside itself. An entry point hands these in. */
export type Services = {
  /** The server's address, without a closing slash. */
  apiUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  now: () => Date;
  createId: () => string;
  /** The phone's country, such as "GB". */
  region: string | undefined;

  addressBook: AddressBook;
  appearance: Appearance;
  appState: AppState;
  audio: Audio;
  billing?: Billing;
  camera: Camera;
  clipboard: Clipboard;
  datePicker: DatePicker;
  dialogs: Dialogs;
  documents: Documents;
  files: Files;
  haptics: Haptics;
  imageCache: ImageCache;
  links: Links;
  network: Network;
  notifications: Notifications;
  photos: Photos;
  secrets: Secrets;
  sharing: Sharing;
  storage: Storage;
};
