import ipaddr from 'ipaddr.js';
import * as z from 'zod';

export function bareHost(host: string): string {
  return host.replace(/^\[(.*)\]$/, '$1');
}

export function isLoopback(host: string): boolean {
  const bare = bareHost(host);
  return bare === 'localhost' || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback');
}

export function isSecureUrl(url: string): boolean {
  const parsed = URL.parse(url);
  return parsed?.protocol === 'https:' || (parsed?.protocol === 'http:' && isLoopback(parsed.hostname));
}

/** A setting that names a service: HTTPS, or plain HTTP on this machine. */
export const serviceUrl = z
  .string()
  .refine(isSecureUrl, 'must be an https:// address (http:// only on loopback)');
