import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../dev/fakeBilling';
import { fakeAddressBook } from './fakes/addressBook';
import { fakeAudio } from './fakes/audio';
import { fakeCamera } from './fakes/camera';
import { fakeDatePicker } from './fakes/datePicker';
import { fakeDialogs } from './fakes/dialogs';
import { fakeDocuments } from './fakes/documents';
import { fakeFiles } from './fakes/files';
import { fakeNotifications } from './fakes/notifications';
import { fakePhotos } from './fakes/photos';
import { createSignal } from './fakes/signal';
import { fakeSecrets, fakeStorage } from './fakes/storage';

/** The app's services in memory, and the switches that a test works them with. */
export function createPhone() {
  const files = fakeFiles();
  const [reconnect, foreground, background, link] = Array.from({ length: 4 }, createSignal);
  let isOnline = true;
  let clockOffset = 0;

  async function fetch(url, init) {
    if (!isOnline) throw new TypeError('Network request failed');
    return globalThis.nodeFetch(url, init);
  }

  return {
    apiUrl: process.env.TEST_API_URL,
    fetch,
    now: () => new Date(Date.now() + clockOffset),
    createId: () => randomUUID(),
    region: 'GB',

    addressBook: fakeAddressBook(),
    appearance: { apply: jest.fn() },
    appState: { onForeground: foreground.listen, onBackground: background.listen },
    audio: fakeAudio(files, fetch),
    billing: createFakeBilling(),
    camera: fakeCamera(files),
    clipboard: { copy: jest.fn(async () => {}) },
    datePicker: fakeDatePicker(),
    dialogs: fakeDialogs(),
    documents: fakeDocuments(files, fetch),
    files,
    haptics: { tick: jest.fn(), success: jest.fn() },
    imageCache: { clear: jest.fn(async () => {}) },
    links: {
      open: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      initial: jest.fn(async () => null),
      onReceive: link.listen,
    },
    network: { onReconnect: reconnect.listen },
    notifications: fakeNotifications(),
    photos: fakePhotos(files),
    secrets: fakeSecrets(),
    sharing: { shareLink: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    storage: fakeStorage(),

    goOffline() {
      isOnline = false;
    },
    goOnline() {
      isOnline = true;
      reconnect.send();
    },
    /** The clock runs on from there. */
    setClock(time: Date) {
      clockOffset = time.getTime() - Date.now();
    },
    leaveApp: background.send,
    returnToApp: foreground.send,
    receiveLink: link.send,
  };
}
