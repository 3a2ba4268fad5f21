import type { Files } from '../capabilities';
import { openDocumentFrame } from '../documentFrame';

export const webFiles: Files = {
  async save(name, content) {
    const link = Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(content),
      download: name,
    });
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  },

  async print(name, html) {
    const frame = Object.assign(await openDocumentFrame(html), { title: name });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
