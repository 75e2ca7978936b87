// What a person does with a phone. Each gesture waits until its target is there.
import {
  act,
  fireEventAsync,
  isHiddenFromAccessibility,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

const TAPPABLE = /^(button|tab|radio|checkbox|link)$/;

/** An open sheet covers the screen behind it. */
function frontmost() {
  const sheet = screen.root.findAll((node) => node.type === 'Modal').at(-1);
  return sheet ? within(sheet) : screen;
}

/** Taps the control with this label, or these words on it. Of several, it takes the last drawn. */
export async function press(name) {
  const matches = await waitFor(() =>
    frontmost().getAllByRole(TAPPABLE, { name, disabled: false }),
  );
  await fireEventAsync.press(matches.at(-1));
}

export async function openTab(name) {
  const matches = await screen.findAllByLabelText(new RegExp(`^${name}(, \\d+ .+)?$`));
  await fireEventAsync.press(matches.at(-1));
}

/** Replaces the text of the field with this label. */
export async function type(label, text) {
  const field = await waitFor(() => frontmost().getByLabelText(label));
  await fireEventAsync.changeText(field, text);
}

export async function toggle(label) {
  const control = await screen.findByLabelText(label);
  await fireEventAsync(control, 'valueChange', !(control.props.value ?? control.props.on));
}

export async function pickDate(phone, label, date) {
  phone.datePicker.answer = date;
  await press(label);
  if (phone.datePicker.kind === 'dialog') return;
  await fireEventAsync(await screen.findByTestId('calendar'), 'change', date);
  await press('Done');
}

/** Presses a button of a system dialog, and gives the dialog's `title` and `message`. */
export async function answerDialog(phone, label) {
  await waitFor(() => expect(phone.dialogs.open.at(-1)?.buttons).toContain(label));
  const { title, message, press: pressButton } = phone.dialogs.open.at(-1);
  await act(async () => pressButton(label));
  return { title, message };
}

export async function pullToRefresh() {
  const list = screen.root
    .findAll((node) => node.type === 'RCTScrollView' && node.props.refreshControl)
    .find((node) => !isHiddenFromAccessibility(node));
  await act(async () => list.props.refreshControl.props.onRefresh());
}

export const waitUntilGone = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
