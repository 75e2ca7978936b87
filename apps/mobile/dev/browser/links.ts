import type { Links } from '../../src/device/links';
import { browserDialogs } from './dialogs';

/** Opening the preview at "/?/join/CODE" acts as an invitation link. */
export const browserLinks: Links = {
  open: async (url) => void window.open(url, '_blank', 'noopener'),
  openSettings: async () =>
    browserDialogs.alert('Settings', "On a phone, this opens Cardhaul's settings."),
  initial: async () => location.href,
  onReceive: () => () => undefined,
};
