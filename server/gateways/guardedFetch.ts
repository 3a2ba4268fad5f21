import { lookup } from 'node:dns';
import { BlockList, isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import type { Dispatcher, RequestInit, Response } from 'undici';
import { AppError } from '../../src/models/common/errors';
import type { Settings } from '../settings';
import { bareHost, isSecureUrl } from './addresses';

type Allowance = Pick<Settings, 'ALLOWED_PRIVATE_NETWORKS'>;

function refused(message: string): AppError {
  return new AppError(400, 'address_refused', message);
}

const privateAddress = (): AppError =>
  refused(
    "That address is on the server's own network. The operator can allow it with ALLOWED_PRIVATE_NETWORKS.",
  );

export function mayReach({ ALLOWED_PRIVATE_NETWORKS }: Allowance, address: string): boolean {
  const ip = ipaddr.process(address);
  const allowed = new BlockList();
  for (const network of ALLOWED_PRIVATE_NETWORKS) {
    const [base, bits] = ipaddr.parseCIDR(network);
    allowed.addSubnet(base.toString(), bits, base.kind());
  }
  return ip.range() === 'unicast' || allowed.check(ip.toString(), ip.kind());
}

// Checking inside the connection's own look-up leaves no moment in which a name could change its answer.
function guardedLookup(allowance: Allowance): LookupFunction {
  return (hostname, options, callback) =>
    lookup(hostname, { ...options, all: true }, (error, addresses) => {
      if (error) return callback(error, []);
      const reachable = addresses.filter(({ address }) => mayReach(allowance, address));
      callback(reachable.length ? null : privateAddress(), reachable);
    });
}

const agents = new WeakMap<Allowance, Dispatcher>();

/**
 * `fetch` for an address that an administrator or a remote system supplied. It refuses plain HTTP and
 * the server's own network, and returns redirects unfollowed, so that each hop is checked in turn.
 */
export async function guardedFetch(
  allowance: Allowance,
  url: string | URL,
  init?: RequestInit,
): Promise<Response> {
  if (!isSecureUrl(String(url))) throw refused('The address must start with https://');
  const host = bareHost(new URL(url).hostname);
  if (isIP(host) && !mayReach(allowance, host)) throw privateAddress();

  const { Agent, fetch } = await import('undici');
  const dispatcher =
    agents.get(allowance) ??
    new Agent({ autoSelectFamily: true, connect: { lookup: guardedLookup(allowance) } });
  agents.set(allowance, dispatcher);
  return fetch(url, { ...init, dispatcher, redirect: 'manual' }).catch((error: Error) => {
    throw error.cause instanceof AppError ? error.cause : error;
  });
}
