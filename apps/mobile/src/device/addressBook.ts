import { toVCard, type ContactFields } from '@cardhaul/domain';
import { Contact } from 'expo-contacts';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

/** Hands a contact to the phone's Contacts app, where the person confirms. Needs no permission. */
export type AddressBook = { add: (contact: ContactFields) => Promise<void> };

const GRANT_READ_URI_PERMISSION = 1;

// expo-contacts sends the name among the form's data rows, where Android's Contacts app skips it.
async function openAsVCard(contact: ContactFields) {
  const file = new File(Paths.cache, 'contact.vcf');
  file.write(toVCard(contact));
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: 'text/x-vcard',
    flags: GRANT_READ_URI_PERMISSION,
  });
}

async function openNewContactForm(contact: ContactFields) {
  await Contact.presentCreateForm({
    givenName: contact.first_name,
    familyName: contact.last_name,
    jobTitle: contact.job_title ?? undefined,
    company: contact.company ?? undefined,
    emails: contact.emails.map((address) => ({ label: 'work', address })),
    phones: contact.phones.map(({ label, number }) => ({
      label: label === 'fax' ? 'faxWork' : label,
      number,
    })),
    urlAddresses: contact.websites.map((url) => ({ label: 'work', url })),
    addresses: contact.address ? [{ label: 'work', street: contact.address }] : [],
  });
}

export const phoneAddressBook: AddressBook = {
  add: Platform.OS === 'android' ? openAsVCard : openNewContactForm,
};
