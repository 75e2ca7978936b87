import { cleanupAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { createPhone } from './phone';

/** Starts the whole app on a phone, closing any that is running: one phone is in hand at a time. */
export async function launchApp(phone = createPhone()) {
  await cleanupAsync();
  await renderAsync(<App services={phone} />);
  return phone;
}

/** A phone that `person` is signed in on. Launching it again is a restart. */
export function phoneOf(person) {
  const phone = createPhone();
  phone.secrets.values.set('session-token', person.token);
  return phone;
}

/** Starts the app as someone in a team, and waits for the tabs and the team's records. */
export async function openApp(person, phone = phoneOf(person)) {
  await launchApp(phone);
  await screen.findAllByText('Contacts');
  await waitFor(() => expect(screen.queryByText(/^Loading/)).not.toBeOnTheScreen());
  return phone;
}
