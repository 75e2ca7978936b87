import type { ContactFields } from '@cardhaul/domain';

export function fakeAddressBook() {
  const added: ContactFields[] = [];
  return {
    added,
    async add(contact: ContactFields) {
      added.push(contact);
    },
  };
}
