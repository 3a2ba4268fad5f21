/** The wait in milliseconds that a `Retry-After` header asks for, as seconds or as a date. */
export function retryAfterMs(header?: string | null): number | undefined {
  if (!header) return undefined;
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(wait) ? undefined : wait;
}
