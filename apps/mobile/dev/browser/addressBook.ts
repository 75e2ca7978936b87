import { contactLabel, toVCard } from '@cardhaul/domain';
import type { AddressBook } from '../../src/device/addressBook';
import { browserSharing } from './sharing';

/** A browser has no address book, so the contact is downloaded. */
export const browserAddressBook: AddressBook = {
  add: (contact) =>
    browserSharing.shareFile({ name: contactLabel(contact), type: 'vcf', text: toVCard(contact) }),
};
