import type { Files } from '../capabilities';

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
    const frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html });
    frame.className = 'print-frame';
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    await new Promise((loaded) => {
      frame.addEventListener('load', loaded, { once: true });
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
