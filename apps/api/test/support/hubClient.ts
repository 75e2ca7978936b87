import { HttpTransportType, HubConnectionBuilder, LogLevel } from '@microsoft/signalr';

/** The real SignalR client, not yet started. */
export const createHubClient = (url, token) =>
  new HubConnectionBuilder()
    .withUrl(`${url}/hub`, {
      accessTokenFactory: () => token,
      skipNegotiation: true,
      transport: HttpTransportType.WebSockets,
    })
    .configureLogging(LogLevel.None)
    .build();
