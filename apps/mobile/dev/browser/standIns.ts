import type { Services } from '../../src/device/services';
import { phoneStorage } from '../../src/device/storage';
import { browserAddressBook } from './addressBook';
import { browserAudio } from './audio';
import { browserCamera } from './camera';
import { browserDatePicker } from './datePicker';
import { browserDialogs } from './dialogs';
import { browserDocuments } from './documents';
import { createBrowserFiles } from './files';
import { browserLinks } from './links';
import { browserNotifications } from './notifications';
import { browserSharing } from './sharing';

/** What the preview uses in place of the modules that need a phone. */
export const createBrowserStandIns = (): Partial<Services> => ({
  addressBook: browserAddressBook,
  appearance: { apply: () => undefined },
  audio: browserAudio,
  camera: browserCamera,
  datePicker: browserDatePicker,
  dialogs: browserDialogs,
  documents: browserDocuments,
  files: createBrowserFiles(),
  links: browserLinks,
  network: {
    onReconnect(listener) {
      addEventListener('online', listener);
      return () => removeEventListener('online', listener);
    },
  },
  notifications: browserNotifications,
  secrets: {
    get: phoneStorage.getItem,
    set: phoneStorage.setItem,
    remove: phoneStorage.removeItem,
  },
  sharing: browserSharing,
});
