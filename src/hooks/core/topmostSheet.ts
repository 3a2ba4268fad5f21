export function topmostSheet(): Element | undefined {
  return [...document.querySelectorAll('dialog[open]')].at(-1);
}
