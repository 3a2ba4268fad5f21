/** Lays out a whole HTML document off screen, at the width of a printed page, with its scripts disabled. */
export async function openDocumentFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = Object.assign(document.createElement('iframe'), { className: 'print-frame', srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded, { once: true });
    document.body.append(frame);
  });
  return frame;
}
