import type { Dialogs } from '../../src/device/dialogs';

function element<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, style: string, text = '') {
  const created = document.createElement(tag);
  created.style.cssText = style;
  created.textContent = text;
  return created;
}

/** Resolves with the label of the button that was pressed. */
function show(title: string, message: string | undefined, labels: string[]): Promise<string> {
  const dialog = element(
    'dialog',
    'width:240px;padding:20px;border:0;border-radius:16px;font:14px system-ui',
  );
  const buttons = element('div', 'display:flex;flex-wrap:wrap;justify-content:end;gap:8px');
  for (const label of labels) {
    const button = element(
      'button',
      'padding:10px 12px;border:0;border-radius:8px;font:600 14px system-ui',
      label,
    );
    button.onclick = () => dialog.close(label);
    buttons.append(button);
  }
  dialog.append(
    element('h3', 'margin:0', title),
    element('p', 'white-space:pre-line', message),
    buttons,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

export const browserDialogs: Dialogs = {
  confirm: async ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
    (await show(title, message, [cancelLabel, confirmLabel])) === confirmLabel,
  alert: (title, message) => void show(title, message, ['OK']),
};
