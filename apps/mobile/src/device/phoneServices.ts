import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { phoneAddressBook } from './addressBook';
import { phoneAppearance } from './appearance';
import { phoneAppState } from './appState';
import { phoneAudio } from './audio';
import { phoneCamera } from './camera';
import { phoneClipboard } from './clipboard';
import { phoneDatePicker } from './datePicker';
import { phoneDialogs } from './dialogs';
import { phoneDocuments } from './documents';
import { phoneFiles } from './files';
import { phoneHaptics } from './haptics';
import { phoneImageCache } from './imageCache';
import { phoneLinks } from './links';
import { phoneNetwork } from './network';
import { phoneNotifications } from './notifications';
import { phonePhotos } from './photos';
import { phoneSecrets } from './secrets';
import type { Services } from './services';
import { phoneSharing } from './sharing';
import { phoneStorage } from './storage';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    now: () => new Date(),
    createId: randomUUID,
    region: getLocales()[0].regionCode ?? undefined,

    addressBook: phoneAddressBook,
    appearance: phoneAppearance,
    appState: phoneAppState,
    audio: phoneAudio,
    camera: phoneCamera,
    clipboard: phoneClipboard,
    datePicker: phoneDatePicker,
    dialogs: phoneDialogs,
    documents: phoneDocuments,
    files: phoneFiles,
    haptics: phoneHaptics,
    imageCache: phoneImageCache,
    links: phoneLinks,
    network: phoneNetwork,
    notifications: phoneNotifications,
    photos: phonePhotos,
    secrets: phoneSecrets,
    sharing: phoneSharing,
    storage: phoneStorage,
  };
}
