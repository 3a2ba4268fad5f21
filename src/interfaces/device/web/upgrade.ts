/** Whether the server now has another build than the one on this page. No answer is a no. */
async function wasUpgraded(): Promise<boolean> {
  const own = document.querySelector('script[type=module][src]')?.getAttribute('src');
  const page = await fetch('/', { cache: 'no-store' }).catch(() => undefined);
  return Boolean(own && page?.ok && !(await page.text()).includes(own));
}

/** For code that would not load: an upgrade removes the files of the page that was left open. */
export async function reloadIfUpgraded(): Promise<boolean> {
  const upgraded = await wasUpgraded();
  if (upgraded) location.reload();
  return upgraded;
}
