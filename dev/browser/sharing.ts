import type { Sharing } from '@/lib/services/sharing';

export const browserSharing: Sharing = {
  async shareText(text) {
    window.prompt('Share', text);
  },
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
  copyText: (text) => navigator.clipboard.writeText(text),
  readClipboard: () => navigator.clipboard.readText(),
};
