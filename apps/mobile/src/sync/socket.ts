import {
  HttpTransportType,
  HubConnectionBuilder,
  HubConnectionState,
  LogLevel,
  type HubConnection,
} from '@microsoft/signalr';
import { RetryLoop } from './retryLoop';

const CONNECT_TIMEOUT_MS = 20_000;

type SocketEvents = {
  onChanged: (names: string[]) => void;
  onConnected: () => void;
  onLost: () => void;
};

/** Hears which collections teammates changed. SignalR's own reconnecting gives up; this never does. */
export class Socket {
  private connection?: HubConnection;
  private timeout?: ReturnType<typeof setTimeout>;
  private readonly loop = new RetryLoop(() => this.open());

  constructor(
    private readonly url: string,
    private readonly token: string,
    private readonly events: SocketEvents,
  ) {}

  get isConnected(): boolean {
    return this.connection?.state === HubConnectionState.Connected;
  }

  connect(): void {
    void this.loop.run();
  }

  close(): void {
    void this.loop.stop();
    this.abandon();
  }

  private async open(): Promise<boolean> {
    if (this.isConnected) return false;
    const connection = this.build();
    this.connection = connection;
    try {
      await new Promise((resolve, reject) => {
        this.timeout = setTimeout(reject, CONNECT_TIMEOUT_MS);
        connection.start().then(resolve, reject);
      });
    } catch (error) {
      this.abandon();
      throw error;
    }
    clearTimeout(this.timeout);
    this.events.onConnected();
    return false;
  }

  private build(): HubConnection {
    const connection = new HubConnectionBuilder()
      .withUrl(this.url, {
        transport: HttpTransportType.WebSockets,
        skipNegotiation: true,
        accessTokenFactory: () => this.token,
      })
      .configureLogging(LogLevel.None)
      .build();
    connection.on('changed', this.events.onChanged);
    connection.onclose(() => {
      if (connection !== this.connection) return;
      this.events.onLost();
      this.loop.runLater();
    });
    return connection;
  }

  // Not awaited: stopping a connection that is still opening lasts as long as the opening does.
  private abandon() {
    const { connection } = this;
    this.connection = undefined;
    clearTimeout(this.timeout);
    void Promise.allSettled([connection?.stop()]);
  }
}
