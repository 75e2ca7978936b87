import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { cannedPhoto } from '../../../api/test/support/cannedPhoto';
import { openApp } from './app';
import { openTab, press, type, waitUntilGone } from './gestures';

/** A card that we drew, for the real reader: "ingrid" or "tomas". */
export const drawnCard = (name) => readFileSync(path.join(__dirname, 'cards', `${name}.jpg`));

/** A card that the canned reader reads as this name, an email to match, and any other fields. */
export function cardOf(name, fields = {}, rest = {}) {
  const [first_name, last_name] = name.split(' ');
  return cannedPhoto(
    {
      first_name,
      last_name,
      emails: [`${first_name}.${last_name}@acme.test`.toLowerCase()],
      ...fields,
    },
    rest,
  );
}

export async function openScanTab(person, phone?) {
  const inHand = await openApp(person, phone);
  await openTab('Scan');
  return inHand;
}

/** Presses the shutter, and waits for the tick that says the photo is safe. */
export async function photograph(phone, photo) {
  phone.camera.scene = photo;
  phone.haptics.tick.mockClear();
  await press('Take photo');
  await waitFor(() => expect(phone.haptics.tick).toHaveBeenCalled());
}

export async function holdUpCode(phone, code) {
  await screen.findByLabelText('Take photo');
  await act(async () => phone.camera.viewfinder.onCode(code));
}

export async function writeNote(text) {
  await type('Add a note', text);
  await press('Save note');
  await waitUntilGone('What did you talk about?');
}

export const valueOf = async (label) => (await screen.findByLabelText(label)).props.value;

/** Waits until the server has exactly this many active contacts, and gives them. */
export const savedContacts = (person, count) =>
  waitFor(async () => {
    const active = (await person.list('contacts')).filter(({ status }) => status === 'active');
    expect(active).toHaveLength(count);
    return active;
  });
