import { randomUUID } from 'node:crypto';
import { createAccountActions } from '../../../src/sync/accountActions';
import { sessionOf } from '../../../src/sync/session';
import { TOKEN_KEY } from '../../../src/sync/storedSession';
import { fakeFiles } from '../fakes/files';
import { fakeNotifications } from '../fakes/notifications';
import { createSignal } from '../fakes/signal';
import { fakeSecrets, fakeStorage } from '../fakes/storage';
import { dropped, working } from './networks';

const WRITES = /^(set|multiSet|remove|multiRemove|write|keep)/;

/** One run of the app, from launch until the system kills it. After that it reaches nothing. */
function createLife() {
  const life = {
    writesLeft: Infinity,
    check() {
      if (life.writesLeft < 0) throw new Error('The app was killed.');
    },
    guard(store) {
      const writes = Object.keys(store).filter((name) => WRITES.test(name));
      const guarded =
        (name) =>
        async (...given) => {
          life.writesLeft -= 1;
          life.check();
          return store[name](...given);
        };
      return { ...store, ...Object.fromEntries(writes.map((name) => [name, guarded(name)])) };
    },
  };
  return life;
}

/** The app's real sync code with no screens, on a phone whose storage is in memory. */
export class HeadlessPhone {
  files = fakeFiles();
  storage = fakeStorage();
  secrets = fakeSecrets();
  notifications = fakeNotifications();
  reconnect = createSignal();
  foreground = createSignal();
  /** Any of networks.ts. The socket does not pass through it. */
  network = working;
  clockOffsetMs = 0;
  imageCacheClears = 0;
  life;
  services;

  constructor(
    readonly apiUrl,
    readonly person?,
  ) {
    if (person) this.secrets.values.set(TOKEN_KEY, person.token);
    this.boot();
  }

  get session() {
    return sessionOf(this.services);
  }

  get workspace() {
    return this.session.state.workspace;
  }

  get account() {
    return createAccountActions(this.session);
  }

  get isKilled() {
    return this.life.writesLeft < 0;
  }

  list = (collection) => this.workspace.records.list(collection);
  find = (collection, id) => this.workspace.records.find(collection, id);
  sync = () => this.workspace.syncNow();
  launch = () => this.session.hold();
  keptFiles = () => this.files.names().filter((name) => name.includes('/media/'));

  /** A photo in the cache, as the camera gives it. */
  photograph = (bytes) => ({ uri: this.files.putInCache(bytes, 'jpg'), width: 700, height: 400 });

  goOffline() {
    this.network = dropped;
  }

  goOnline() {
    this.network = working;
    return this.sync();
  }

  killAfterWrites(count) {
    this.life.writesLeft = count;
  }

  async kill() {
    const { session } = this;
    this.killAfterWrites(-1);
    this.boot();
    await session.release();
  }

  async restart() {
    await this.kill();
    await this.launch();
  }

  private boot() {
    const life = createLife();
    this.life = life;
    this.services = {
      apiUrl: this.apiUrl,
      fetch: async (url, init) => {
        life.check();
        return this.network(url, init);
      },
      now: () => new Date(Date.now() + this.clockOffsetMs),
      createId: () => randomUUID(),
      region: 'GB',
      appState: { onForeground: this.foreground.listen },
      files: life.guard(this.files),
      imageCache: { clear: async () => void (this.imageCacheClears += 1) },
      network: { onReconnect: this.reconnect.listen },
      notifications: this.notifications,
      photos: { resize: async ({ uri }) => this.files.putInCache(this.files.read(uri), 'jpg') },
      secrets: life.guard(this.secrets),
      storage: life.guard(this.storage),
    };
  }
}
