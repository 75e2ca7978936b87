/** Something that the phone tells the app: the app listens, and a test sends. */
export function createSignal() {
  const listeners = new Set();
  return {
    send: (value?) => [...listeners].forEach((listener) => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
