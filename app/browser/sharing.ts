import type { Sharing } from '../src/services/services';

export const sharing: Sharing = {
  async shareLink(url) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  },
  async shareFile({ fileName, mimeType, content, encoding }) {
    const data =
      encoding === 'base64' ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0)) : content;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
