import { sharedFileName, type Sharing } from '../../src/device/sharing';
import { browserDialogs } from './dialogs';

/** Shows a shared link, and downloads a shared file. */
export const browserSharing: Sharing = {
  shareLink: async (url, message = '') =>
    browserDialogs.alert('Share', `${message}\n${url}`.trim()),

  async shareFile(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file.text]));
    link.download = sharedFileName(file);
    link.click();
  },
};
