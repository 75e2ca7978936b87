/** `open` holds the dialogs on show, each with the labels of its buttons and a way to press one. */
export function fakeDialogs() {
  const open = [];

  const show = (title, message, buttons) =>
    new Promise((resolve) => {
      const dialog = {
        title,
        message,
        buttons,
        press(label) {
          open.splice(open.indexOf(dialog), 1);
          resolve(label);
        },
      };
      open.push(dialog);
    });

  return {
    open,
    confirm: async ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
      (await show(title, message, [cancelLabel, confirmLabel])) === confirmLabel,
    alert: (title, message) => void show(title, message, ['OK']),
  };
}
