/** A tab in the background draws no frames. */
const AT_MOST_MS = 100;

let coming: Promise<void> | undefined;

/** Resolves once the next frame has been drawn: for work that would otherwise hold up the answer to a tap. */
export function afterPaint(): Promise<void> {
  coming ??= new Promise<void>((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, AT_MOST_MS);
  }).then(() => (coming = undefined));
  return coming;
}
