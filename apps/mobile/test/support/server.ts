import { waitFor } from '@testing-library/react-native';

/** Waits until the server's collection, tombstones included, matches these records. */
export const expectServerToHold = (person, collection, records) =>
  waitFor(async () => expect(await person.list(collection)).toMatchObject(records));
