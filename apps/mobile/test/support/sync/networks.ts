// What a hall's Wi-Fi can do to a request. Each stands in for `fetch`.
import { once } from 'node:events';

export const working = (url, init) => fetch(url, init);

export async function dropped(): Promise<Response> {
  throw new TypeError('Network request failed');
}

/** The server does what was asked, and the phone never hears. */
export async function answerLost(url, init) {
  await (await fetch(url, init)).arrayBuffer();
  return dropped();
}

export const neverAnswered = (_url, { signal }) => once(signal, 'abort').then(dropped);

export const loginPage = (status) => async () =>
  new Response('<html><h1>Sign in to Hall 4 Wi-Fi</h1></html>', { status });

export const loginJson = async () => Response.json({ portal: 'Sign in to Hall 4 Wi-Fi' });

export const apiRefusal = (status, code, message) => async () =>
  Response.json({ error: { code, message } }, { status });

/** Only the requests that match, written as "POST /notes {...}", meet the trouble. */
export const onlyFor = (pattern, trouble) => (url, init) => {
  const request = `${init.method} ${new URL(url).pathname} ${init.body}`;
  return (pattern.test(request) ? trouble : working)(url, init);
};

/** A working network that lists each request in `requests`, as "POST /notes". */
export function watched() {
  const network = (url, init) => {
    network.requests.push(`${init.method} ${new URL(url).pathname}`);
    return working(url, init);
  };
  network.requests = [];
  return network;
}
